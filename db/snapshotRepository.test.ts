import { buildPerson, buildSnapshot } from '../test/builders';
import { buildFullSnapshot } from '../test/buildFullSnapshot';
import { createTestDatabase } from '../test/createTestDatabase';
import { expectRollbackAtEachStatement } from '../test/failureInjection';
import { getDeviceValues, setDeviceValue } from './deviceValueRepository';
import { StaleWriteError } from './errors';
import { savePositions } from './positionRepository';
import { getRowCounts, getSnapshot, restoreSnapshot } from './snapshotRepository';

describe('getSnapshot', () => {
  it('returns every table without its derived columns', async () => {
    const database = await createTestDatabase(buildFullSnapshot());

    expect(await getSnapshot(database)).toEqual(buildFullSnapshot());
  });

  it('excludes a deletion that is issued while it reads', async () => {
    const database = await createTestDatabase(buildFullSnapshot());

    const [snapshot] = await Promise.all([
      getSnapshot(database),
      database.enqueueDeletion((sql) => sql.runStatement('DELETE FROM people')),
    ]);

    expect(snapshot).toEqual(buildFullSnapshot());
  });
});

describe('getRowCounts', () => {
  it('counts people, connections and entries', async () => {
    const database = await createTestDatabase(buildFullSnapshot());

    expect(await getRowCounts(database)).toEqual({ people: 2, connections: 1, entries: 1 });
  });
});

describe('restoreSnapshot', () => {
  it('leaves none of the earlier data', async () => {
    const snapshot = buildSnapshot({ people: [buildPerson({ id: 'eli' })] });

    const database = await restoreSnapshot(await createTestDatabase(buildFullSnapshot()), snapshot);

    expect(await getSnapshot(database)).toEqual(snapshot);
  });

  it('deletes every device value except the app lock', async () => {
    const database = await createTestDatabase();
    await setDeviceValue(database, 'isAppLockEnabled', true);
    await setDeviceValue(database, 'personDraft:new', { name: 'Sam' });

    const restoredDatabase = await restoreSnapshot(database, buildSnapshot());

    expect(await getDeviceValues(restoredDatabase)).toEqual({ isAppLockEnabled: true });
  });

  it('reports progress after each batch', async () => {
    const people = Array.from({ length: 2500 }, (_, index) => buildPerson({ id: `p${index}` }));
    const onProgress = jest.fn();

    await restoreSnapshot(await createTestDatabase(), buildSnapshot({ people }), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  it('counts the deleted rows as progress', async () => {
    const people = ['ana', 'ben', 'eli'].map((id) => buildPerson({ id }));
    const snapshot = buildSnapshot({ people: [buildPerson()] });
    const onProgress = jest.fn();

    await restoreSnapshot(await createTestDatabase({ people }), snapshot, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
  });

  it('discards a position that is saved while it runs', async () => {
    const database = await createTestDatabase({ people: [buildPerson({ id: 'sam' })] });
    let positionWrite: Promise<unknown> | undefined;

    const restoredDatabase = await restoreSnapshot(database, buildFullSnapshot(), {
      onProgress() {
        positionWrite ??= savePositions(database, { sam: { x: 500, y: 500 } });
      },
    });

    await expect(positionWrite).rejects.toThrow(StaleWriteError);
    expect(await getSnapshot(restoredDatabase)).toEqual(buildFullSnapshot());
  });

  it('changes nothing if any statement fails', async () => {
    await expectRollbackAtEachStatement({ people: [buildPerson({ id: 'eli' })] }, (database) =>
      restoreSnapshot(database, buildFullSnapshot()),
    );
  });
});
