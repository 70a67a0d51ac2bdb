import { randomUUID } from 'node:crypto';

import { interceptStatements } from '../dev/fakes/interceptStatements';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import { buildPerson, buildSnapshot } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { createDatabase, type Database } from './database';
import { DiskFullError, StaleWriteError } from './errors';
import { updateRow } from './rowWriter';
import { getSnapshot, restoreSnapshot } from './snapshotRepository';
import type { SqlConnection } from './sqlConnection';
import type { SqlExecutor } from './sqlExecutor';

const INITIAL_DATA = { people: [buildPerson({ id: 'sam', notes: 'initial' })] };
const BACKUP = buildSnapshot({ people: [buildPerson({ id: 'sam', notes: 'restored' })] });

function createNotesUpdate(notes: string) {
  return (sql: SqlExecutor) => updateRow(sql, 'people', { id: 'sam' }, { notes });
}

async function getNotes(database: Database) {
  return (await getSnapshot(database)).people[0].notes;
}

async function createInterceptedDatabase(
  onStatement: (source: string, connection: SqlConnection) => void | Promise<void>,
) {
  const connection = openNodeConnection();
  await createTestDatabase(INITIAL_DATA, connection);
  const intercepted = interceptStatements(connection, (source) => onStatement(source, connection));
  return createDatabase(intercepted, randomUUID);
}

describe('concurrent tasks', () => {
  it('commits overlapping transactions in call order', async () => {
    const database = await createTestDatabase(INITIAL_DATA);

    await Promise.all([
      database.enqueueTransaction(createNotesUpdate('first')),
      database.enqueueTransaction(createNotesUpdate('second')),
    ]);

    expect(await getNotes(database)).toBe('second');
  });

  it('hides a write that is later rolled back from a read', async () => {
    const database = await createTestDatabase(INITIAL_DATA);
    let concurrentRead: Promise<string> | undefined;

    const write = database.enqueueTransaction(async (sql) => {
      await createNotesUpdate('uncommitted')(sql);
      concurrentRead = getNotes(database);
      await sql.runStatement('UPDATE people SET closeness = 9');
    });

    await expect(write).rejects.toThrow('CHECK constraint failed');
    expect(await concurrentRead).toBe('initial');
  });
});

describe('a full disk', () => {
  async function createFullDatabase() {
    const connection = openNodeConnection();
    const database = await createTestDatabase(INITIAL_DATA, connection);
    // SQLite raises a lower limit to the current page count.
    await connection.execAsync('PRAGMA max_page_count = 1');
    return database;
  }

  it('rejects a write with DiskFullError', async () => {
    const database = await createFullDatabase();

    const write = database.enqueueTransaction(createNotesUpdate('a'.repeat(100_000)));

    await expect(write).rejects.toThrow(DiskFullError);
  });

  it('leaves the data as it was after a restore that does not fit', async () => {
    const database = await createFullDatabase();
    const people = [buildPerson({ notes: 'a'.repeat(100_000) })];

    await expect(restoreSnapshot(database, buildSnapshot({ people }))).rejects.toThrow(
      DiskFullError,
    );

    expect(await getNotes(database)).toBe('initial');
  });

  it('rejects with DiskFullError if SQLite rolls back a COMMIT by itself', async () => {
    const database = await createInterceptedDatabase(async (source, connection) => {
      if (source !== 'COMMIT') return;
      await connection.execAsync('ROLLBACK');
      throw new Error('database or disk is full');
    });

    const write = database.enqueueTransaction(createNotesUpdate('changed'));

    await expect(write).rejects.toThrow(DiskFullError);
  });
});

describe('a checkpoint that fails after the commit', () => {
  function failCheckpoint(source: string) {
    if (source.includes('wal_checkpoint')) throw new Error('disk I/O error');
  }

  it('does not fail a deletion', async () => {
    const database = await createInterceptedDatabase(failCheckpoint);

    const deletion = database.enqueueDeletion((sql) => sql.runStatement('DELETE FROM people'));

    await expect(deletion).resolves.toBe(1);
  });

  it('does not fail a restore', async () => {
    const database = await createInterceptedDatabase(failCheckpoint);

    expect(await getNotes(await restoreSnapshot(database, BACKUP))).toBe('restored');
  });
});

describe('a restore', () => {
  it('rejects a write that was queued behind it', async () => {
    const database = await createTestDatabase(INITIAL_DATA);

    const restore = restoreSnapshot(database, BACKUP);
    const write = database.enqueueTransaction(createNotesUpdate('stale'));

    await expect(write).rejects.toThrow(StaleWriteError);
    expect(await getNotes(await restore)).toBe('restored');
  });

  it('returns a database that accepts writes', async () => {
    const database = await restoreSnapshot(await createTestDatabase(INITIAL_DATA), BACKUP);

    await database.enqueueTransaction(createNotesUpdate('changed'));

    expect(await getNotes(database)).toBe('changed');
  });

  it('keeps a write that was queued behind it if it fails', async () => {
    const database = await createTestDatabase(INITIAL_DATA);
    const invalidBackup = buildSnapshot({ people: [buildPerson({ name: '' })] });

    await Promise.allSettled([
      restoreSnapshot(database, invalidBackup),
      database.enqueueTransaction(createNotesUpdate('changed')),
    ]);

    expect(await getNotes(database)).toBe('changed');
  });
});
