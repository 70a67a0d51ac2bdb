import type { Snapshot } from '../domain/types';
import type { Database } from './database';
import { insertRows } from './rowWriter';
import { writeSettings } from './settingsRepository';
import { TABLE_NAMES } from './tables';

/** Replaces all data in one transaction and returns the `Database` that accepts later writes. */
export function restoreSnapshot(database: Database, snapshot: Snapshot): Promise<Database> {
  return database.enqueueReplacement(async (sql) => {
    for (const table of TABLE_NAMES.toReversed()) await sql.runStatement(`DELETE FROM ${table}`);
    for (const table of TABLE_NAMES) await insertRows(sql, table, snapshot[table]);
    await writeSettings(sql, snapshot.settings);
  });
}
