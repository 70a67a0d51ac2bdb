import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../../db/sqlConnection';
import { excludeDirectoryFromBackups } from '../../modules/ios-support';
import type { DatabaseService } from '../databaseService';

const DATABASE_NAME = 'kithmap.db';
const STAGING_DATABASE_NAME = 'kithmap-staging.db';

/** The main file comes last, so an interrupted rename never pairs it with another one's log. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

async function openDatabase(name: string): Promise<SqlConnection> {
  await excludeDirectoryFromBackups(defaultDatabaseDirectory);
  // Android shares cached handles, and collecting one wrapper closes them all.
  return openDatabaseAsync(name, { useNewConnection: true });
}

function listDatabaseFiles(name: string): File[] {
  const directoryUri = `file://${defaultDatabaseDirectory}`;
  const files = FILE_SUFFIXES.map((suffix) => new File(directoryUri, name + suffix));
  return files.filter((file) => file.exists);
}

function renameDatabase(name: string, newName: string): void {
  for (const file of listDatabaseFiles(name)) file.rename(file.name.replace(name, newName));
}

function deleteDatabase(name: string): void {
  for (const file of listDatabaseFiles(name)) file.delete();
}

export const databaseService: DatabaseService = {
  openConnection: () => openDatabase(DATABASE_NAME),

  async replaceDamagedDatabase(populate) {
    // An earlier attempt may have failed or been interrupted.
    deleteDatabase(STAGING_DATABASE_NAME);
    const connection = await openDatabase(STAGING_DATABASE_NAME);
    await populate(connection).finally(() => connection.closeAsync());
    renameDatabase(DATABASE_NAME, `kithmap-damaged-${Date.now()}.db`);
    renameDatabase(STAGING_DATABASE_NAME, DATABASE_NAME);
  },
};
