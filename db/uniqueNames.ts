import { getNameKey } from '../domain/names';
import { DuplicateNameError } from './errors';
import type { SqlExecutor } from './sqlExecutor';

/** Throws `DuplicateNameError` if a row of `table` other than `row` has the same name key. */
export async function assertUniqueName(
  sql: SqlExecutor,
  table: 'groups' | 'tags' | 'fieldDefs',
  row: { id: string; name: string },
): Promise<void> {
  const duplicate = await sql.getRow<{ id: string }>(
    `SELECT id FROM ${table} WHERE nameKey = ? AND id <> ?`,
    [getNameKey(row.name), row.id],
  );
  if (duplicate !== null) {
    throw new DuplicateNameError(`Row ${duplicate.id} of table ${table} has the same nameKey`);
  }
}
