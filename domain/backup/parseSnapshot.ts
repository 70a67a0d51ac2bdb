import type { Connection, Person, Snapshot, TableName } from '../types';
import { COLUMN_RULES, type SectionRows } from './columnRules';
import { DamagedBackupError } from './errors';
import { locateDamage } from './locateDamage';
import { isJsonObject, type JsonObject, type Predicate } from './predicates';

/** Checks every column of `backup` and returns its rows without their unknown keys. */
export function parseSnapshot(backup: JsonObject): Snapshot {
  return {
    people: parseTable(backup, 'people').map(applyPersonDefaults),
    connections: parseTable(backup, 'connections').map(sortPersonIds),
    groups: parseTable(backup, 'groups'),
    tags: parseTable(backup, 'tags'),
    personGroups: parseTable(backup, 'personGroups'),
    personTags: parseTable(backup, 'personTags'),
    fieldDefs: parseTable(backup, 'fieldDefs'),
    fieldValues: parseTable(backup, 'fieldValues'),
    entries: parseTable(backup, 'entries'),
    entryPeople: parseTable(backup, 'entryPeople'),
    settings: parseRows(backup, 'settings', [backup.settings])[0],
  };
}

function parseTable<Table extends TableName>(
  backup: JsonObject,
  table: Table,
): SectionRows[Table][] {
  const rows = backup[table];
  if (!Array.isArray(rows)) {
    throw new DamagedBackupError(`${table} is not an array`, { section: table });
  }
  return parseRows(backup, table, rows);
}

function parseRows<Section extends keyof SectionRows>(
  backup: JsonObject,
  section: Section,
  rows: unknown[],
): SectionRows[Section][] {
  const rules: Record<string, Predicate> = COLUMN_RULES[section];
  const columns = Object.keys(rules);
  return rows.map((row, index) => {
    if (!isJsonObject(row)) {
      throw new DamagedBackupError(`${section}[${index}] is not an object`, { section });
    }
    const parsedRow: JsonObject = {};
    columns.forEach((column) => {
      const value = row[column] ?? null;
      if (!rules[column](value)) {
        const location = locateDamage(backup, section, row);
        throw new DamagedBackupError(`${section}[${index}] has an invalid ${column}`, location);
      }
      parsedRow[column] = value;
    });
    return parsedRow as SectionRows[Section];
  });
}

function applyPersonDefaults(person: Person): Person {
  return { ...person, isOverdueExempt: person.isOverdueExempt ?? false };
}

function sortPersonIds(connection: Connection): Connection {
  const { personAId, personBId } = connection;
  if (personAId <= personBId) return connection;
  return { ...connection, personAId: personBId, personBId: personAId };
}
