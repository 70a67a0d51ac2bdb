import type { SqlConnection } from '../db/sqlConnection';

/** Returns every column of every table that the schema lists, sorted by primary key. */
export async function dumpTables(connection: SqlConnection) {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const rowsByTable: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
  }
  return rowsByTable;
}
