import { setDeviceValue } from '../db/deviceValueRepository';
import { CorruptDatabaseError, UnsupportedVersionError } from '../db/errors';
import { initializeDatabase } from '../db/initializeDatabase';
import { getSnapshot } from '../db/snapshotRepository';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import { parseBackup } from '../domain/backup/parseBackup';
import { APP_LOCK_ENABLED } from '../domain/deviceValues';
import { buildBackupText } from '../test/buildBackupText';
import { buildFullSnapshot } from '../test/buildFullSnapshot';
import { setUpTemporaryDatabaseFile } from '../test/temporaryDatabaseFile';
import { api, createQueryFn } from './api';
import { createBackupFile } from './backup';
import { createDatabaseController, type DatabaseState } from './databaseController';
import { selectDeviceValue } from './deviceValues';

const file = setUpTemporaryDatabaseFile();

const testApi = api.injectEndpoints({
  endpoints: (build) => ({ readEveryTable: build.query({ queryFn: createQueryFn(getSnapshot) }) }),
});

beforeEach(() => file.writeData(buildFullSnapshot()));

async function launchController() {
  const states: DatabaseState[] = [];
  const openConnection = jest.fn(async () => file.openConnection());
  const controller = createDatabaseController(
    {
      openConnection,
      async replaceDamagedDatabase(populate) {
        const newConnection = openNodeConnection();
        await populate(newConnection);
        openConnection.mockResolvedValue(newConnection);
      },
    },
    (state) => states.push(state),
  );
  await controller.openDatabase();
  return { controller, states, firstConnection: await openConnection.mock.results[0].value };
}

function getOpenStore(states: DatabaseState[]) {
  const state = states[states.length - 1];
  if (state.status !== 'open') throw new Error(`The last status is ${state.status}`);
  return state.store;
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
    await getOpenStore(states).dispatch(testApi.endpoints.readEveryTable.initiate());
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

  it('is reported by an export', async () => {
    const { states } = await launchController();

    await Promise.allSettled([getOpenStore(states).dispatch(createBackupFile())]);
    await jest.runOnlyPendingTimersAsync();

    expect(states.at(-1)).toMatchObject({ error: expect.any(CorruptDatabaseError) });
  });

  it('is confirmed by a retry', async () => {
    const { controller, states } = await launchAndReadEveryTable();

    await controller.retryOpening();

    expect(states.at(-1)).toMatchObject({ isCorruptionConfirmed: true });
  });
});

it.each([
  { damagedTable: 'people', wasLocked: true, expectedIsLocked: true },
  { damagedTable: 'people', wasLocked: false, expectedIsLocked: false },
  { damagedTable: 'deviceValues', wasLocked: false, expectedIsLocked: true },
])(
  'maps the app lock from $wasLocked to $expectedIsLocked in a restore over damaged $damagedTable',
  async ({ damagedTable, wasLocked, expectedIsLocked }) => {
    const database = await initializeDatabase(file.openConnection(), () => 'id');
    await setDeviceValue(database, APP_LOCK_ENABLED.key, wasLocked);
    await database.close();
    await file.corruptTable(damagedTable);
    const { controller, states } = await launchController();
    await controller.retryOpening();

    await controller.replaceDamagedData(parseBackup(buildBackupText()), jest.fn());

    expect(selectDeviceValue(getOpenStore(states).getState(), APP_LOCK_ENABLED)).toBe(
      expectedIsLocked,
    );
  },
);
