import { indexById } from '../collections';
import { getNameKey } from '../names';
import { sanitizeText } from '../text';
import type { FieldType, Snapshot, TableName, TableRows } from '../types';
import { DamagedBackupError } from './errors';
import { locateDamage } from './locateDamage';
import { isDate, isText, matchesPattern, type Predicate } from './predicates';

type Tables = { [Table in TableName]: TableRows[Table][] };

const FIELD_VALUE_RULES: Record<FieldType, Predicate> = {
  text: isText,
  number: matchesPattern(/^-?\d+(\.\d+)?$/),
  date: isDate,
};

/** Throws `DamagedBackupError` if a rule that spans several columns or rows is broken. */
export function validateRelations(snapshot: Snapshot): void {
  validateUniqueness(snapshot);
  validateReferences(snapshot);
  validateDependentColumns(snapshot);
}

function validateUniqueness(tables: Tables): void {
  for (const table of [
    'people',
    'connections',
    'groups',
    'tags',
    'fieldDefs',
    'entries',
  ] as const) {
    assertUnique(tables, table, 'id', (row) => row.id);
  }
  for (const table of ['groups', 'tags', 'fieldDefs'] as const) {
    assertUnique(tables, table, 'name', (row) => getNameKey(sanitizeText(row.name)));
  }
  assertUnique(tables, 'entries', 'date', (row) => row.date);
  assertUnique(tables, 'connections', 'pair', (row) => `${row.personAId} ${row.personBId}`);
  assertUnique(tables, 'personGroups', 'pair', (row) => `${row.personId} ${row.groupId}`);
  assertUnique(tables, 'personTags', 'pair', (row) => `${row.personId} ${row.tagId}`);
  assertUnique(tables, 'fieldValues', 'pair', (row) => `${row.personId} ${row.fieldId}`);
  assertUnique(tables, 'entryPeople', 'pair', (row) => `${row.personId} ${row.entryId}`);
}

function validateReferences(tables: Tables): void {
  const peopleById = indexById(tables.people);
  assertReferences(tables, 'connections', 'personAId', peopleById);
  assertReferences(tables, 'connections', 'personBId', peopleById);
  for (const table of ['personGroups', 'personTags', 'fieldValues', 'entryPeople'] as const) {
    assertReferences(tables, table, 'personId', peopleById);
  }
  assertReferences(tables, 'personGroups', 'groupId', indexById(tables.groups));
  assertReferences(tables, 'personTags', 'tagId', indexById(tables.tags));
  assertReferences(tables, 'fieldValues', 'fieldId', indexById(tables.fieldDefs));
  assertReferences(tables, 'entryPeople', 'entryId', indexById(tables.entries));
}

function validateDependentColumns(tables: Tables): void {
  assertRows(
    tables,
    'people',
    'has only one of x and y',
    ({ x, y }) => (x === null) === (y === null),
  );
  assertRows(tables, 'connections', 'is a self-link', (row) => row.personAId !== row.personBId);
  assertRows(tables, 'connections', 'has a labelSourcePersonId outside its pair', (row) =>
    [null, row.personAId, row.personBId].includes(row.labelSourcePersonId),
  );

  const fieldsById = indexById(tables.fieldDefs);
  assertRows(tables, 'fieldValues', 'has a value of another type', ({ fieldId, value }) => {
    const field = fieldsById.get(fieldId);
    return field !== undefined && FIELD_VALUE_RULES[field.type](value);
  });
}

function assertUnique<Table extends TableName>(
  tables: Tables,
  table: Table,
  keyName: string,
  getKey: (row: TableRows[Table]) => string,
): void {
  const seenKeys = new Set<string>();
  assertRows(tables, table, `has a duplicate ${keyName}`, (row) => {
    const key = getKey(row);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

function assertReferences<Table extends TableName>(
  tables: Tables,
  table: Table,
  column: keyof TableRows[Table] & string,
  parentsById: ReadonlyMap<unknown, unknown>,
): void {
  assertRows(tables, table, `has an unknown ${column}`, (row) => parentsById.has(row[column]));
}

function assertRows<Table extends TableName>(
  tables: Tables,
  table: Table,
  violation: string,
  isValid: (row: TableRows[Table]) => boolean,
): void {
  const index = tables[table].findIndex((row) => !isValid(row));
  if (index === -1) return;
  const location = locateDamage(tables, table, tables[table][index]);
  throw new DamagedBackupError(`${table}[${index}] ${violation}`, location);
}
