import type { RowCounts } from '../domain/backup/rowCounts';
import { APP_LOCK_ENABLED, type DeviceValues } from '../domain/deviceValues';
import type { Snapshot, TableName, TableRows } from '../domain/types';
import type { Database } from './database';
import { writeDeviceValues } from './deviceValueRepository';
import { insertRows } from './rowWriter';
import { readSettings, writeSettings } from './settingsRepository';
import type { SqlExecutor } from './sqlExecutor';
import { TABLE_NAMES, TABLES } from './tables';

/** `progress` is the fraction of rows deleted and inserted so far, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

type RestoreOptions = {
  /** Stored in the same transaction as the snapshot. */
  deviceValues?: DeviceValues;
  onProgress?: ProgressListener;
};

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

async function countAllRows(sql: SqlExecutor): Promise<number> {
  const subqueries = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table})`);
  const [{ rowCount }] = await sql.getRows<{ rowCount: number }>(
    `SELECT ${subqueries.join(' + ')} AS rowCount`,
  );
  return rowCount;
}

/**
 * Replaces all data in one transaction and returns the `Database` that accepts later writes. The
 * stored device values describe the replaced data, so only the app lock is kept.
 */
export function restoreSnapshot(
  database: Database,
  snapshot: Snapshot,
  { deviceValues = {}, onProgress }: RestoreOptions = {},
): Promise<Database> {
  return database.enqueueReplacement(async (sql) => {
    const newRowCount = TABLE_NAMES.reduce((sum, table) => sum + snapshot[table].length, 0);
    const totalRowCount = (await countAllRows(sql)) + newRowCount;
    let processedRowCount = 0;

    function reportProgress(rowCount: number): void {
      processedRowCount += rowCount;
      if (rowCount > 0) onProgress?.(processedRowCount / totalRowCount);
    }

    await sql.runStatement('DELETE FROM deviceValues WHERE key <> ?', [APP_LOCK_ENABLED.key]);
    for (const table of TABLE_NAMES.toReversed()) {
      reportProgress(await sql.runStatement(`DELETE FROM ${table}`));
    }
    for (const table of TABLE_NAMES) await insertRows(sql, table, snapshot[table], reportProgress);
    await writeSettings(sql, snapshot.settings);
    await writeDeviceValues(sql, deviceValues);
  });
}
