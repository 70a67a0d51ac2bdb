/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** An instant in ISO 8601, in UTC. */
export type Timestamp = string;
/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

export const CLOSENESS_LEVELS = [1, 2, 3, 4, 5] as const;
export type Closeness = (typeof CLOSENESS_LEVELS)[number];

export const FIELD_TYPES = ['text', 'number', 'date'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Map positions in points at 100% zoom, keyed by person id. Unplaced people are absent. */
export type Positions = Record<string, Point>;

export type Person = {
  id: string;
  name: string;
  closeness: Closeness;
  notes: string;
  phone: string | null;
  email: string | null;
  contactRef: string | null;
  x: number | null;
  y: number | null;
  /** Replaces `Settings.overdueDays` for this person. */
  overdueDaysOverride: number | null;
  isOverdueExempt: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

/** What lists and the map need of a person. It holds no long text and no position. */
export type PersonSummary = Pick<
  Person,
  'id' | 'name' | 'closeness' | 'overdueDaysOverride' | 'isOverdueExempt' | 'createdAt'
> & {
  groupIds: string[];
  tagIds: string[];
  lastMetDate: LocalDate | null;
};

/** Invariant: `personAId < personBId`. */
export type Connection = {
  id: string;
  personAId: string;
  personBId: string;
  label: string | null;
  /** The grammatical subject of `label` (Sam in "Sam introduced by Priya"); null if undirected. */
  labelSourcePersonId: string | null;
  createdAt: Timestamp;
};

export type ConnectionSummary = Omit<Connection, 'createdAt'>;

export type Group = { id: string; name: string; color: string };
export type Tag = { id: string; name: string };
type PersonGroup = { personId: string; groupId: string };
type PersonTag = { personId: string; tagId: string };

export type FieldDef = { id: string; name: string; type: FieldType; order: number };
/** `value` is free text, a decimal number such as `-12.5`, or a `LocalDate`, by the field's type. */
type FieldValue = { personId: string; fieldId: string; value: string };

export type Entry = { id: string; date: LocalDate; text: string; updatedAt: Timestamp };
export type EntryPerson = { entryId: string; personId: string; note: string | null };

export type Settings = { reminderOn: boolean; reminderTime: TimeOfDay; overdueDays: number };

/** The row type of each table. Table and column names equal the keys of the backup file. */
export type TableRows = {
  people: Person;
  connections: Connection;
  groups: Group;
  tags: Tag;
  personGroups: PersonGroup;
  personTags: PersonTag;
  fieldDefs: FieldDef;
  fieldValues: FieldValue;
  entries: Entry;
  entryPeople: EntryPerson;
};
export type TableName = keyof TableRows;

/** All of the user's data. */
export type Snapshot = { [Table in TableName]: TableRows[Table][] } & { settings: Settings };
