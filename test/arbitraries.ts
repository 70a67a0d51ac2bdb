import fc from 'fast-check';

import { addDays } from '../domain/dates';
import { CLOSENESS_LEVELS, type Snapshot } from '../domain/types';
import { buildFullSnapshot } from './buildFullSnapshot';

const SPECIAL_TEXTS = [
  '🧗🏽‍♀️',
  '"\'`\\',
  '\r\n\t\u2028',
  'null',
  '007',
  '[1]',
  '\\u0000',
  'محمد',
  '%_',
];

const storableTextArbitrary = fc.string({ unit: 'grapheme', maxLength: 6 });

export const shortTextArbitrary = fc.oneof(
  storableTextArbitrary,
  fc.constantFrom(...SPECIAL_TEXTS),
);

const longTextArbitrary = fc.oneof(
  { weight: 9, arbitrary: shortTextArbitrary },
  { weight: 1, arbitrary: fc.constant('“Ünï” 🧗 "\n'.repeat(10_000)) },
);

const coordinateArbitrary = fc.oneof(
  fc.constantFrom(0, -1, 0.1 + 0.2),
  fc.integer().map((numerator) => numerator / 7919),
);

export const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

const overdueDaysArbitrary = fc.integer({ min: 1, max: 365 });
const localDateArbitrary = fc.nat(40_000).map((dayCount) => addDays('1950-01-01', dayCount));
const timestampArbitrary = fc.nat().map((seconds) => new Date(seconds * 1001).toISOString());

/** The prefix keeps the name unique and not blank. */
function generateName(id: string) {
  return shortTextArbitrary.map((text) => `${id}${text}`);
}

/** Keeps the ids and references of `rows` and generates the columns that `getModel` lists. */
function generateRows<Row>(
  rows: Row[],
  getModel: (row: Row) => { [Column in keyof Row]?: fc.Arbitrary<Row[Column]> },
): fc.Arbitrary<Row[]> {
  return fc.tuple(
    ...rows.map((row) =>
      fc.record<object>(getModel(row)).map((columns) => ({ ...row, ...columns })),
    ),
  );
}

const template = buildFullSnapshot();

/** The rows of `buildFullSnapshot`, with generated values in their columns. */
export const snapshotArbitrary: fc.Arbitrary<Snapshot> = fc.record({
  people: generateRows(template.people, ({ id, x }) => ({
    name: generateName(id),
    closeness: fc.constantFrom(...CLOSENESS_LEVELS),
    notes: longTextArbitrary,
    phone: fc.option(shortTextArbitrary),
    email: fc.option(shortTextArbitrary),
    contactRef: fc.option(shortTextArbitrary),
    ...(x !== null && { x: coordinateArbitrary, y: coordinateArbitrary }),
    overdueDaysOverride: fc.option(overdueDaysArbitrary),
    isOverdueExempt: fc.boolean(),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })),
  connections: generateRows(template.connections, ({ personAId, personBId }) => ({
    label: fc.option(shortTextArbitrary),
    labelSourcePersonId: fc.constantFrom(null, personAId, personBId),
    createdAt: timestampArbitrary,
  })),
  groups: generateRows(template.groups, ({ id }) => ({
    name: generateName(id),
    color: fc.stringMatching(/^#[0-9A-Fa-f]{6}$/),
  })),
  tags: generateRows(template.tags, ({ id }) => ({ name: generateName(id) })),
  personGroups: fc.subarray(template.personGroups),
  personTags: fc.subarray(template.personTags),
  fieldDefs: generateRows(template.fieldDefs, ({ id }) => ({
    name: generateName(id),
    order: fc.nat(),
  })),
  fieldValues: generateRows(template.fieldValues, ({ fieldId }) => ({
    value: {
      balance: fc.integer().map(String),
      birthday: localDateArbitrary,
      kids: longTextArbitrary,
    }[fieldId],
  })),
  entries: generateRows(template.entries, () => ({
    date: localDateArbitrary,
    text: longTextArbitrary,
    updatedAt: timestampArbitrary,
  })),
  entryPeople: generateRows(template.entryPeople, () => ({ note: fc.option(longTextArbitrary) })),
  settings: fc.record({
    reminderOn: fc.boolean(),
    reminderTime: timestampArbitrary.map((text) => text.slice(11, 16)),
    overdueDays: overdueDaysArbitrary,
  }),
});
