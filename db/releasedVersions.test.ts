import { randomUUID } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '../domain/backup/parseBackup';
import { createTestDatabase } from '../test/createTestDatabase';
import { setUpTemporaryDatabaseFile } from '../test/temporaryDatabaseFile';
import type { Database } from './database';
import { getDeviceValues } from './deviceValueRepository';
import { initializeDatabase } from './initializeDatabase';
import { getSnapshot } from './snapshotRepository';

const FIXTURE_DIRECTORY = path.join(__dirname, '../test/fixtures');

const file = setUpTemporaryDatabaseFile();

function getSchema(database: Database) {
  return database.enqueueRead((sql) => sql.getRows('SELECT sql FROM sqlite_schema ORDER BY name'));
}

// The database and the backup of one version hold the same data.
describe.each(['version1'])('%s', (version) => {
  const backupText = readFileSync(path.join(FIXTURE_DIRECTORY, `${version}.json`), 'utf8');
  const { schemaVersion, exportedAt, ...expectedData } = JSON.parse(backupText);

  function openFixtureDatabase() {
    copyFileSync(path.join(FIXTURE_DIRECTORY, `${version}.db`), file.getPath());
    return initializeDatabase(file.openConnection(), randomUUID);
  }

  it('opens its database with all data', async () => {
    expect(await getSnapshot(await openFixtureDatabase())).toMatchObject(expectedData);
  });

  it('keeps the app lock of its database', async () => {
    expect(await getDeviceValues(await openFixtureDatabase())).toMatchObject({
      isAppLockEnabled: true,
    });
  });

  it('migrates its database to the schema of a fresh install', async () => {
    const expectedSchema = await getSchema(await createTestDatabase());

    expect(await getSchema(await openFixtureDatabase())).toEqual(expectedSchema);
  });

  it('restores its backup with all data', async () => {
    const database = await createTestDatabase(parseBackup(backupText).snapshot);

    expect(await getSnapshot(database)).toMatchObject(expectedData);
  });
});
