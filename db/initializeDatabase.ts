import { createDatabase, type Database } from './database';
import { CorruptDatabaseError, UnsupportedVersionError } from './errors';
import { VERSION_1_SCRIPT } from './migrations/version1';
import type { SqlConnection } from './sqlConnection';
import type { SqlExecutor } from './sqlExecutor';

/** The script at index `n` migrates schemaVersion `n` to `n + 1`. */
const MIGRATION_SCRIPTS = [VERSION_1_SCRIPT];

// A negative cache_size is in KiB. temp_store keeps statement journals, with user text, off disk.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;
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

  await connection.execAsync(CONNECTION_PRAGMAS);

  if (schemaVersion < latestVersion) {
    await assertIntegrity(database);
    await database.enqueueTransaction(async (sql) => {
      for (const script of migrationScripts.slice(schemaVersion)) await sql.runScript(script);
      await assertForeignKeys(sql);
      await sql.runStatement('UPDATE settings SET schemaVersion = ?', [latestVersion]);
    });
  }

  // Enabled last: a migration that rebuilds a table would otherwise cascade its DROP TABLE.
  await connection.execAsync('PRAGMA foreign_keys = ON');
  return database;
}

/** Throws `CorruptDatabaseError` if any page is damaged. It reads the whole file. */
export async function assertIntegrity(database: Database): Promise<void> {
  const [{ quick_check: result }] = await database.enqueueRead((sql) =>
    sql.getRows<{ quick_check: string }>('PRAGMA quick_check(1)'),
  );
  if (result !== 'ok') throw new CorruptDatabaseError(`quick_check returned "${result}"`);
}

async function assertForeignKeys(sql: SqlExecutor): Promise<void> {
  const violation = await sql.getRow<{ table: string }>('PRAGMA foreign_key_check');
  if (violation) throw new Error(`A migration left an orphan row in table ${violation.table}`);
}

/** Returns 0 for an empty database. */
async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
  const schemaObjects = await sql.getRows<{ name: string }>('SELECT name FROM sqlite_schema');
  if (schemaObjects.length === 0) return 0;

  const settings = schemaObjects.some(({ name }) => name === 'settings')
    ? await sql.getRow<{ schemaVersion: number }>('SELECT schemaVersion FROM settings')
    : null;
  if (settings === null) throw new CorruptDatabaseError('The database has no settings row');
  return settings.schemaVersion;
}
