import type { DeviceValues } from '../domain/deviceValues';
import type { Database } from './database';
import type { SqlExecutor } from './sqlExecutor';

export function getDeviceValues(database: Database): Promise<DeviceValues> {
  return database.enqueueRead((sql) =>
    sql.getJson('SELECT json_group_object(key, json(json)) FROM deviceValues'),
  );
}

/** Stores `value` as JSON. A null `value` deletes the key. */
export async function setDeviceValue(
  database: Database,
  key: string,
  value: unknown,
): Promise<void> {
  if (value === null) {
    await database.enqueueDeletion((sql) =>
      sql.runStatement('DELETE FROM deviceValues WHERE key = ?', [key]),
    );
    return;
  }
  await database.enqueueTransaction((sql) => writeDeviceValues(sql, { [key]: value }));
}

export async function writeDeviceValues(sql: SqlExecutor, values: DeviceValues): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    await sql.runStatement('REPLACE INTO deviceValues VALUES (?, ?)', [key, JSON.stringify(value)]);
  }
}
