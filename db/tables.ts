import { getNameKey } from '../domain/names';
import { normalizeSearchText } from '../domain/search/normalizeSearchText';
import type { TableName, TableRows } from '../domain/types';

/** A column that is computed from `sourceColumn` on every write and left out of backups. */
type DerivedColumn = { name: string; sourceColumn: string; deriveValue(text: string): string };

type TableDefinition<Row> = { columns: (keyof Row & string)[]; derivedColumns: DerivedColumn[] };

const NAME_KEY = { name: 'nameKey', sourceColumn: 'name', deriveValue: getNameKey };
const SEARCH_NAME = { name: 'searchName', sourceColumn: 'name', deriveValue: normalizeSearchText };

function defineSearchText(sourceColumn: string): DerivedColumn {
  return { name: 'searchText', sourceColumn, deriveValue: normalizeSearchText };
}

/** Each table is listed after the tables that it references. */
export const TABLES: { [Table in TableName]: TableDefinition<TableRows[Table]> } = {
  people: {
    columns: [
      'id',
      'name',
      'closeness',
      'notes',
      'phone',
      'email',
      'contactRef',
      'x',
      'y',
      'overdueDaysOverride',
      'isOverdueExempt',
      'createdAt',
      'updatedAt',
    ],
    derivedColumns: [SEARCH_NAME, defineSearchText('notes')],
  },
  connections: {
    columns: ['id', 'personAId', 'personBId', 'label', 'labelSourcePersonId', 'createdAt'],
    derivedColumns: [],
  },
  groups: { columns: ['id', 'name', 'color'], derivedColumns: [NAME_KEY, SEARCH_NAME] },
  tags: { columns: ['id', 'name'], derivedColumns: [NAME_KEY, SEARCH_NAME] },
  personGroups: { columns: ['personId', 'groupId'], derivedColumns: [] },
  personTags: { columns: ['personId', 'tagId'], derivedColumns: [] },
  fieldDefs: { columns: ['id', 'name', 'type', 'order'], derivedColumns: [NAME_KEY] },
  fieldValues: {
    columns: ['personId', 'fieldId', 'value'],
    derivedColumns: [defineSearchText('value')],
  },
  entries: {
    columns: ['id', 'date', 'text', 'updatedAt'],
    derivedColumns: [defineSearchText('text')],
  },
  entryPeople: {
    columns: ['entryId', 'personId', 'note'],
    derivedColumns: [defineSearchText('note')],
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
