import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '../constants/limits';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import { buildFullSnapshot } from '../test/buildFullSnapshot';
import { dumpTables } from '../test/dumpTables';
import { expectRollbackAtEachStatement } from '../test/failureInjection';
import { setUpTemporaryDatabaseFile } from '../test/temporaryDatabaseFile';
import { CorruptDatabaseError, UnsupportedVersionError } from './errors';
import { assertIntegrity, initializeDatabase } from './initializeDatabase';
import { VERSION_1_SCRIPT } from './migrations/version1';
import { getSnapshot } from './snapshotRepository';

const ADD_COLUMN_SCRIPT = 'ALTER TABLE people ADD COLUMN nickname TEXT';
const FILL_COLUMN_SCRIPT = 'UPDATE people SET nickname = upper(id)';
const REBUILD_TABLE_SCRIPT = `
  CREATE TABLE newTags (id TEXT PRIMARY KEY, name TEXT);
  INSERT INTO newTags SELECT id, name FROM tags;
  DROP TABLE tags;
  ALTER TABLE newTags RENAME TO tags;`;

const file = setUpTemporaryDatabaseFile();

beforeEach(() => file.writeData(buildFullSnapshot()));

function migrateDatabase(laterScripts: string[], connection = file.openConnection()) {
  return initializeDatabase(connection, randomUUID, [VERSION_1_SCRIPT, ...laterScripts]);
}

it.each([
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['journal_mode', 'wal'],
])('sets %s to %s', async (pragma, expectedValue) => {
  const connection = file.openConnection();

  await initializeDatabase(connection, randomUUID);

  expect(await connection.getAllAsync(`PRAGMA ${pragma}`, [])).toEqual([
    { [pragma]: expectedValue },
  ]);
});

describe('migration', () => {
  it('brings a new database to SCHEMA_VERSION', async () => {
    const connection = openNodeConnection();

    await initializeDatabase(connection, randomUUID);

    expect((await dumpTables(connection)).settings[0].schemaVersion).toBe(SCHEMA_VERSION);
  });

  it('runs only the missing scripts, in order', async () => {
    const connection = file.openConnection();

    await migrateDatabase([ADD_COLUMN_SCRIPT, FILL_COLUMN_SCRIPT], connection);

    expect(await dumpTables(connection)).toMatchObject({
      people: [{ nickname: 'SAM' }, { nickname: 'ZOE' }],
      settings: [{ schemaVersion: 3 }],
    });
  });

  it('changes nothing if any statement fails', async () => {
    await expectRollbackAtEachStatement(buildFullSnapshot(), (_database, connection) =>
      migrateDatabase([ADD_COLUMN_SCRIPT, FILL_COLUMN_SCRIPT], connection),
    );
  });

  it('leaves a new database empty if a script fails partway', async () => {
    const connection = openNodeConnection();

    const migration = migrateDatabase([`${ADD_COLUMN_SCRIPT}; DROP TABLE missing`], connection);

    await expect(migration).rejects.toThrow('no such table');
    expect(await dumpTables(connection)).toEqual({});
  });

  it('keeps the rows that reference a rebuilt table', async () => {
    const database = await migrateDatabase([REBUILD_TABLE_SCRIPT]);

    expect((await getSnapshot(database)).personTags).toEqual([{ personId: 'sam', tagId: 'buyer' }]);
  });

  it('rejects a script that leaves an orphan row', async () => {
    await expect(migrateDatabase(['DELETE FROM tags'])).rejects.toThrow('table personTags');
  });
});

describe('a database that cannot be used', () => {
  async function expectRefusalWithoutWrites(
    errorClass: new () => Error,
    laterScripts: string[] = [],
  ) {
    const initialBytes = file.readBytes();
    await expect(migrateDatabase(laterScripts)).rejects.toThrow(errorClass);
    expect(file.readBytes().equals(initialBytes)).toBe(true);
  }

  async function runScript(source: string) {
    const connection = file.openConnection();
    await connection.execAsync(source);
    await connection.closeAsync();
  }

  it('is refused for a newer schemaVersion', async () => {
    await runScript('UPDATE settings SET schemaVersion = 2');

    await expectRefusalWithoutWrites(UnsupportedVersionError);
  });

  it('is refused for a damaged header', async () => {
    writeFileSync(file.getPath(), file.readBytes().fill(0xff, 0, 100));

    await expectRefusalWithoutWrites(CorruptDatabaseError);
  });

  it.each(['DELETE FROM settings', 'DROP TABLE settings'])(
    'is refused after %s',
    async (source) => {
      await runScript(source);

      await expectRefusalWithoutWrites(CorruptDatabaseError);
    },
  );

  it('is not migrated if any page is damaged', async () => {
    await file.corruptTable('fieldValues');

    await expectRefusalWithoutWrites(CorruptDatabaseError, [ADD_COLUMN_SCRIPT]);
  });
});

describe('assertIntegrity', () => {
  it('finds a damaged page that opening does not read', async () => {
    await file.corruptTable('fieldValues');
    const database = await initializeDatabase(file.openConnection(), randomUUID);

    await expect(assertIntegrity(database)).rejects.toThrow(CorruptDatabaseError);
  });
});
