import { createDatabase, type Database } from './database';
import { UnsupportedVersionError } from './errors';
import { VERSION_1_SCRIPT } from './migrations/version1';
import type { SqlConnection } from './sqlConnection';
import type { SqlExecutor } from './sqlExecutor';

/** The script at index `n` migrates schemaVersion `n` to `n + 1`. */
const MIGRATION_SCRIPTS = [VERSION_1_SCRIPT];

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Configures `connection` and migrates it. Writes nothing to a database of a newer version. */
export async function initializeDatabase(
  connection: SqlConnection,
  createId: () => string,
  migrationScripts: readonly string[] = MIGRATION_SCRIPTS,
): Promise<Database> {
  const database = createDatabase(connection, createId);
  const latestVersion = migrationScripts.length;
  const schemaVersion = await database.enqueueRead(readSchemaVersion);
  if (schemaVersion > latestVersion) {
    throw new UnsupportedVersionError(`schemaVersion ${schemaVersion} exceeds ${latestVersion}`);
  }

  // These pragmas have no effect inside a transaction.
  await connection.execAsync(CONNECTION_PRAGMAS);

  if (schemaVersion < latestVersion) {
    await database.enqueueTransaction(async (sql) => {
      for (const script of migrationScripts.slice(schemaVersion)) await sql.runScript(script);
      await sql.runStatement('UPDATE settings SET schemaVersion = ?', [latestVersion]);
    });
  }
  return database;
}

/** Returns 0 for an empty database. */
async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
  if ((await sql.getRow('SELECT 1 FROM sqlite_schema LIMIT 1')) === null) return 0;
  return sql.getJson<number>('SELECT json(schemaVersion) FROM settings');
}
