import type { RowCounts } from '../domain/backup/rowCounts';
import { APP_LOCK_ENABLED } from '../domain/deviceValues';
import type { Snapshot, TableName, TableRows } from '../domain/types';
import type { Database } from './database';
import { insertRows } from './rowWriter';
import { readSettings, writeSettings } from './settingsRepository';
import type { SqlExecutor } from './sqlExecutor';
import { TABLE_NAMES, TABLES } from './tables';

/** Reads rows, not JSON: SQLite 3.50 prints only 15 digits of a double. */
function readTable<Table extends TableName>(
  sql: SqlExecutor,
  table: Table,
): Promise<TableRows[Table][]> {
  const columns = TABLES[table].columns.map((column) => `"${column}"`);
  return sql.getRows(`SELECT ${columns.join(', ')} FROM ${table}`);
}

/** Reads all data in one queued task, so no write can come between two tables. */
export function getSnapshot(database: Database): Promise<Snapshot> {
  return database.enqueueRead(async (sql) => ({
    people: (await readTable(sql, 'people')).map((person) => ({
      ...person,
      isOverdueExempt: Boolean(person.isOverdueExempt),
    })),
    connections: await readTable(sql, 'connections'),
    groups: await readTable(sql, 'groups'),
    tags: await readTable(sql, 'tags'),
    personGroups: await readTable(sql, 'personGroups'),
    personTags: await readTable(sql, 'personTags'),
    fieldDefs: await readTable(sql, 'fieldDefs'),
    fieldValues: await readTable(sql, 'fieldValues'),
    entries: await readTable(sql, 'entries'),
    entryPeople: await readTable(sql, 'entryPeople'),
    settings: await readSettings(sql),
  }));
}

export function getRowCounts(database: Database): Promise<RowCounts> {
  return database.enqueueRead((sql) =>
    sql.getJson(`
      SELECT json_object(
        'people', (SELECT count(*) FROM people),
        'connections', (SELECT count(*) FROM connections),
        'entries', (SELECT count(*) FROM entries)
      )`),
  );
}

/**
 * Replaces all data in one transaction and returns the `Database` that accepts later writes. Device
 * values describe the replaced data, so only the app lock is kept. `progress` runs from 0 to 1.
 */
export function restoreSnapshot(
  database: Database,
  snapshot: Snapshot,
  onProgress?: (progress: number) => void,
): Promise<Database> {
  const totalRowCount = TABLE_NAMES.reduce((sum, table) => sum + snapshot[table].length, 0);
  let insertedRowCount = 0;

  function handleBatchInserted(rowCount: number): void {
    insertedRowCount += rowCount;
    onProgress?.(insertedRowCount / totalRowCount);
  }

  return database.enqueueReplacement(async (sql) => {
    await sql.runStatement('DELETE FROM deviceValues WHERE key <> ?', [APP_LOCK_ENABLED.key]);
    for (const table of TABLE_NAMES.toReversed()) await sql.runStatement(`DELETE FROM ${table}`);
    for (const table of TABLE_NAMES) {
      await insertRows(sql, table, snapshot[table], handleBatchInserted);
    }
    await writeSettings(sql, snapshot.settings);
  });
}
