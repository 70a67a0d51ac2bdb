import type { FieldDef } from '../domain/types';
import type { Database } from './database';
import { RowNotFoundError } from './errors';
import { insertRows, updateRow } from './rowWriter';
import type { SqlExecutor } from './sqlExecutor';
import { assertUniqueName } from './uniqueNames';

export type FieldMove = { fieldId: string; offset: -1 | 1 };

function readFieldDefs(sql: SqlExecutor): Promise<FieldDef[]> {
  return sql.getRows('SELECT id, name, type, "order" FROM fieldDefs ORDER BY "order", nameKey');
}

export function listFieldDefs(database: Database): Promise<FieldDef[]> {
  return database.enqueueRead(readFieldDefs);
}

/** Returns the number of values by field id. A field without values is absent. */
export function countFieldValues(database: Database): Promise<Partial<Record<string, number>>> {
  return database.enqueueRead((sql) =>
    sql.getJson(`
      SELECT json_group_object(fieldId, valueCount)
      FROM (SELECT fieldId, count(*) AS valueCount FROM fieldValues GROUP BY fieldId)`),
  );
}

/** Appends a field after the existing ones. */
export function insertFieldDef(
  database: Database,
  { name, type }: Pick<FieldDef, 'name' | 'type'>,
): Promise<void> {
  const id = database.createId();
  return database.enqueueTransaction(async (sql) => {
    await assertUniqueName(sql, 'fieldDefs', { id, name });
    const [{ order }] = await sql.getRows<{ order: number }>(
      'SELECT coalesce(max("order") + 1, 0) AS "order" FROM fieldDefs',
    );
    await insertRows(sql, 'fieldDefs', [{ id, name, type, order }]);
  });
}

export function renameFieldDef(
  database: Database,
  { id, name }: Pick<FieldDef, 'id' | 'name'>,
): Promise<void> {
  return database.enqueueDeletion(async (sql) => {
    await assertUniqueName(sql, 'fieldDefs', { id, name });
    await updateRow(sql, 'fieldDefs', { id }, { name });
  });
}

/** Renumbers every field, because restored `order` values can repeat or have gaps. */
export function moveFieldDef(database: Database, { fieldId, offset }: FieldMove): Promise<void> {
  return database.enqueueTransaction(async (sql) => {
    const fieldIds = (await readFieldDefs(sql)).map((field) => field.id);
    const sourceIndex = fieldIds.indexOf(fieldId);
    if (sourceIndex < 0)
      throw new RowNotFoundError(`Table fieldDefs has no row with id ${fieldId}`);

    fieldIds.splice(sourceIndex, 1);
    fieldIds.splice(Math.max(0, sourceIndex + offset), 0, fieldId);
    for (const [order, id] of fieldIds.entries()) {
      await updateRow(sql, 'fieldDefs', { id }, { order });
    }
  });
}

/** Deletes a field and, by cascade, its values. */
export async function deleteFieldDef(database: Database, fieldId: string): Promise<void> {
  await database.enqueueDeletion((sql) =>
    sql.runStatement('DELETE FROM fieldDefs WHERE id = ?', [fieldId]),
  );
}
