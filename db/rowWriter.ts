import type { TableName, TableRows } from '../domain/types';
import { RowNotFoundError } from './errors';
import type { SqlValue } from './sqlConnection';
import { toSqlValue, type SqlExecutor } from './sqlExecutor';
import { TABLES } from './tables';

type InputRow = Partial<Record<string, SqlValue | boolean>>;

const INSERT_BATCH_SIZE = 1000;

/** Returns the known columns that `row` defines, with the derived columns that depend on them. */
function toStoredRow(table: TableName, row: InputRow): Record<string, SqlValue> {
  const { columns, derivedColumns } = TABLES[table];
  const storedRow: Record<string, SqlValue> = {};
  for (const column of columns) {
    const value = row[column];
    if (value !== undefined) storedRow[column] = toSqlValue(value);
  }
  for (const { name, sourceColumn, deriveValue } of derivedColumns) {
    if (sourceColumn in storedRow)
      storedRow[name] = deriveValue(`${storedRow[sourceColumn] ?? ''}`);
  }
  return storedRow;
}

/** Binds each batch as one JSON parameter, because every statement costs three native calls. */
export async function insertRows<Table extends TableName>(
  sql: SqlExecutor,
  table: Table,
  rows: readonly TableRows[Table][],
  onBatchInserted?: (rowCount: number) => void,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    const storedRows = batch.map((row) => toStoredRow(table, row));
    const columns = Object.keys(storedRows[0]);
    await sql.runStatement(
      `INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join(', ')})
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
      [JSON.stringify(storedRows.map((row) => Object.values(row)))],
    );
    onBatchInserted?.(batch.length);
  }
}

/** Sets `changes` on the row that matches every column of `key`. Throws if there is none. */
export async function updateRow<Table extends TableName>(
  sql: SqlExecutor,
  table: Table,
  key: { [Column in keyof TableRows[Table]]?: string },
  changes: Partial<TableRows[Table]>,
): Promise<void> {
  const storedChanges = toStoredRow(table, changes as InputRow);
  const changedRowCount = await sql.runStatement(
    `UPDATE ${table} SET ${listPlaceholders(storedChanges).join(', ')}
     WHERE ${listPlaceholders(key).join(' AND ')}`,
    [...Object.values(storedChanges), ...(Object.values(key) as string[])],
  );
  if (changedRowCount === 0) {
    throw new RowNotFoundError(`Table ${table} has no row with key ${JSON.stringify(key)}`);
  }
}

function listPlaceholders(row: object): string[] {
  return Object.keys(row).map((column) => `"${column}" = ?`);
}
