import { CorruptDatabaseError, UnsupportedVersionError } from '../db/errors';
import { getSnapshot } from '../db/snapshotRepository';
import { buildFullSnapshot } from '../test/buildFullSnapshot';
import { setUpTemporaryDatabaseFile } from '../test/temporaryDatabaseFile';
import { api, createQueryFn } from './api';
import { createDatabaseController, type DatabaseState } from './databaseController';

const file = setUpTemporaryDatabaseFile();

const testApi = api.injectEndpoints({
  endpoints: (build) => ({ readEveryTable: build.query({ queryFn: createQueryFn(getSnapshot) }) }),
});

beforeEach(() => file.writeData(buildFullSnapshot()));

async function launchController() {
  const states: DatabaseState[] = [];
  const openConnection = jest.fn(async () => file.openConnection());
  const controller = createDatabaseController(
    { openConnection, replaceDamagedDatabase: jest.fn() },
    (state) => states.push(state),
  );
  await controller.openDatabase();
  return { controller, states, firstConnection: await openConnection.mock.results[0].value };
}

it('reports a newer schemaVersion', async () => {
  const connection = file.openConnection();
  await connection.execAsync('UPDATE settings SET schemaVersion = 99');
  await connection.closeAsync();

  const { states } = await launchController();

  expect(states).toMatchObject([{ status: 'failed', error: expect.any(UnsupportedVersionError) }]);
});

describe('damage to a table that the launch reads', () => {
  beforeEach(() => file.corruptTable('people'));

  it('is confirmed only by a retry', async () => {
    const { controller, states } = await launchController();

    await controller.retryOpening();

    expect(states).toMatchObject([
      { error: expect.any(CorruptDatabaseError), isCorruptionConfirmed: false },
      { error: expect.any(CorruptDatabaseError), isCorruptionConfirmed: true },
    ]);
  });

  it('leaves the file as it was', async () => {
    const initialBytes = file.readBytes();

    await (await launchController()).controller.retryOpening();

    expect(file.readBytes().equals(initialBytes)).toBe(true);
  });

  it('closes the connection', async () => {
    const { firstConnection } = await launchController();

    await expect(firstConnection.execAsync('SELECT 1')).rejects.toThrow('closed');
  });
});

describe('damage to a table that the launch does not read', () => {
  beforeEach(() => file.corruptTable('fieldValues'));

  async function launchAndReadEveryTable() {
    const { controller, states } = await launchController();
    const [state] = states;
    if (state.status !== 'open') throw new Error(`The launch ended with status ${state.status}`);
    await state.store.dispatch(testApi.endpoints.readEveryTable.initiate());
    await jest.runOnlyPendingTimersAsync();
    return { controller, states };
  }

  it('is reported by the first query that reads it', async () => {
    const { states } = await launchAndReadEveryTable();

    expect(states.at(-1)).toMatchObject({
      status: 'failed',
      error: expect.any(CorruptDatabaseError),
    });
  });

  it('is confirmed by a retry', async () => {
    const { controller, states } = await launchAndReadEveryTable();

    await controller.retryOpening();

    expect(states.at(-1)).toMatchObject({ isCorruptionConfirmed: true });
  });
});
