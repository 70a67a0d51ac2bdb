import {
  MAX_CONNECTION_LABEL_LENGTH,
  MAX_OVERDUE_DAYS,
  MAX_PERSON_NAME_LENGTH,
  MAX_UNIQUE_NAME_LENGTH,
  MIN_OVERDUE_DAYS,
} from '../../constants/limits';
import { CLOSENESS_LEVELS, FIELD_TYPES, type Settings, type TableRows } from '../types';
import {
  isBoolean,
  isCoordinate,
  isDate,
  isId,
  isIntegerBetween,
  isNameUpTo,
  isOneOf,
  isText,
  isTextUpTo,
  isTimestamp,
  matchesPattern,
  type Predicate,
} from './predicates';

export type SectionRows = TableRows & { settings: Settings };

type ColumnRules = {
  [Section in keyof SectionRows]: Record<keyof SectionRows[Section], Predicate>;
};

function allowNull(isValid: Predicate): Predicate {
  return (value) => value === null || isValid(value);
}

const isUniqueName = isNameUpTo(MAX_UNIQUE_NAME_LENGTH);
const isOverdueDays = isIntegerBetween(MIN_OVERDUE_DAYS, MAX_OVERDUE_DAYS);

/** An absent key is checked as null. `validateRelations` resolves the references. */
export const COLUMN_RULES: ColumnRules = {
  people: {
    id: isId,
    name: isNameUpTo(MAX_PERSON_NAME_LENGTH),
    closeness: isOneOf(CLOSENESS_LEVELS),
    notes: isText,
    phone: allowNull(isText),
    email: allowNull(isText),
    contactRef: allowNull(isText),
    x: allowNull(isCoordinate),
    y: allowNull(isCoordinate),
    overdueDaysOverride: allowNull(isOverdueDays),
    isOverdueExempt: allowNull(isBoolean),
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
  },
  connections: {
    id: isId,
    personAId: isText,
    personBId: isText,
    label: allowNull(isTextUpTo(MAX_CONNECTION_LABEL_LENGTH)),
    labelSourcePersonId: allowNull(isText),
    createdAt: isTimestamp,
  },
  groups: { id: isId, name: isUniqueName, color: matchesPattern(/^#[\da-f]{6}$/i) },
  tags: { id: isId, name: isUniqueName },
  personGroups: { personId: isText, groupId: isText },
  personTags: { personId: isText, tagId: isText },
  fieldDefs: {
    id: isId,
    name: isUniqueName,
    type: isOneOf(FIELD_TYPES),
    order: Number.isSafeInteger,
  },
  fieldValues: { personId: isText, fieldId: isText, value: isText },
  entries: { id: isId, date: isDate, text: isText, updatedAt: isTimestamp },
  entryPeople: { entryId: isText, personId: isText, note: allowNull(isText) },
  settings: {
    reminderOn: isBoolean,
    reminderTime: matchesPattern(/^([01]\d|2[0-3]):[0-5]\d$/),
    overdueDays: isOverdueDays,
  },
};
