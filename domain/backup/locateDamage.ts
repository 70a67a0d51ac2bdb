import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import type { DamageLocation } from './errors';
import { isDate, isJsonObject, isNameUpTo, isText, type JsonObject } from './predicates';

const isDisplayableName = isNameUpTo(MAX_PERSON_NAME_LENGTH);

function findRowsById(rows: unknown, ids: unknown[]): JsonObject[] {
  if (!Array.isArray(rows)) return [];
  return rows.filter(isJsonObject).filter(({ id }) => isText(id) && ids.includes(id));
}

/** Finds a name and a date for `row`, in itself or in the rows that it references in `backup`. */
export function locateDamage(
  backup: JsonObject,
  section: DamageLocation['section'],
  row: JsonObject,
): DamageLocation {
  const people = findRowsById(backup.people, [row.personId, row.personAId, row.personBId]);
  const entries = findRowsById(backup.entries, [row.entryId]);
  const names = [row, ...people].map(({ name }) => name).filter(isText);
  const dates = [row, ...entries].map(({ date }) => date);
  return { section, name: names.find(isDisplayableName), date: dates.find(isDate) };
}
