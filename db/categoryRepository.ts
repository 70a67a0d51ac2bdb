import { pickGroupColor, type CategoryKey, type CategoryKind } from '../domain/categories/category';
import { getNameKey } from '../domain/names';
import type { Group } from '../domain/types';
import type { Database } from './database';
import { insertRows, updateRow } from './rowWriter';
import type { SqlExecutor } from './sqlExecutor';
import { assertUniqueName } from './uniqueNames';

export type NewCategory = { kind: CategoryKind; name: string };
export type NamedCategory = CategoryKey & { name: string };
export type GroupColor = Pick<Group, 'id' | 'color'>;
export type CategoryMembers = CategoryKey & { personIds: readonly string[] };

const CATEGORY_TABLES = { group: 'groups', tag: 'tags' } as const;

/** Inserts within the caller's transaction. A group gets the least used color of the palette. */
export async function insertCategoryRow(
  sql: SqlExecutor,
  { kind, id, name }: NamedCategory,
): Promise<void> {
  const row = { id, name: name.trim() };
  if (kind === 'group') {
    const groups = await sql.getRows<{ color: string }>('SELECT color FROM groups');
    await insertRows(sql, 'groups', [{ ...row, color: pickGroupColor(groups) }]);
  } else {
    await insertRows(sql, 'tags', [row]);
  }
}

/** Returns the new id. Throws `DuplicateNameError` if `name` is in use. */
export function insertCategory(database: Database, { kind, name }: NewCategory): Promise<string> {
  return database.enqueueTransaction(async (sql) => {
    const id = database.createId();
    await assertUniqueName(sql, CATEGORY_TABLES[kind], { id, name });
    await insertCategoryRow(sql, { kind, id, name });
    return id;
  });
}

/** Returns the id of the category that has the name key of `name`, inserting it if necessary. */
export function findOrInsertCategory(
  database: Database,
  { kind, name }: NewCategory,
): Promise<string> {
  return database.enqueueTransaction(async (sql) => {
    const existingRow = await sql.getRow<{ id: string }>(
      `SELECT id FROM ${CATEGORY_TABLES[kind]} WHERE nameKey = ?`,
      [getNameKey(name)],
    );
    if (existingRow !== null) return existingRow.id;

    const id = database.createId();
    await insertCategoryRow(sql, { kind, id, name });
    return id;
  });
}

export function renameCategory(
  database: Database,
  { kind, id, name }: NamedCategory,
): Promise<void> {
  return database.enqueueTransaction(async (sql) => {
    await assertUniqueName(sql, CATEGORY_TABLES[kind], { id, name });
    await updateRow(sql, CATEGORY_TABLES[kind], { id }, { name: name.trim() });
  });
}

export function setGroupColor(database: Database, { id, color }: GroupColor): Promise<void> {
  return database.enqueueTransaction((sql) => updateRow(sql, 'groups', { id }, { color }));
}

/** Replaces the members of a category with `personIds`. */
export function setCategoryMembers(
  database: Database,
  { kind, id, personIds }: CategoryMembers,
): Promise<void> {
  return database.enqueueTransaction(async (sql) => {
    if (kind === 'group') {
      const rows = personIds.map((personId) => ({ personId, groupId: id }));
      await sql.runStatement('DELETE FROM personGroups WHERE groupId = ?', [id]);
      await insertRows(sql, 'personGroups', rows);
    } else {
      const rows = personIds.map((personId) => ({ personId, tagId: id }));
      await sql.runStatement('DELETE FROM personTags WHERE tagId = ?', [id]);
      await insertRows(sql, 'personTags', rows);
    }
  });
}

/** Deletes a category and its memberships. Its members are kept. */
export async function deleteCategory(database: Database, { kind, id }: CategoryKey): Promise<void> {
  await database.enqueueDeletion((sql) =>
    sql.runStatement(`DELETE FROM ${CATEGORY_TABLES[kind]} WHERE id = ?`, [id]),
  );
}
