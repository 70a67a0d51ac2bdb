import { addDays } from '../../domain/dates';
import { getFirstName } from '../../domain/names';
import type { Random } from '../../domain/random';
import type { Closeness, FieldType, LocalDate, Person, Snapshot } from '../../domain/types';
import { generateCityName, generatePersonName } from './generateNames';
import { generateText } from './generateText';
import {
  generateInteger,
  generatePastTimestamp,
  generateUuid,
  pickItem,
  pickSkewedItem,
} from './generateValues';

const WEIGHTED_CLOSENESS_LEVELS: Closeness[] = [1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 5];
const TAG_NAMES = ['buyer', 'referrer', 'mentor', 'founder', 'designer', 'engineer', 'press'];
const COMPANIES = ['Northwind', 'Harbor Labs', 'Fieldstone', 'Juniper & Co', 'Atlas Freight'];

const FIELDS: { name: string; type: FieldType; generateValue(random: Random): string }[] = [
  { name: 'Company', type: 'text', generateValue: (random) => pickItem(random, COMPANIES) },
  { name: 'City', type: 'text', generateValue: generateCityName },
  {
    name: 'Team size',
    type: 'number',
    generateValue: (random) => String(generateInteger(random, 2, 80)),
  },
  {
    name: 'Birthday',
    type: 'date',
    generateValue: (random) => addDays('1960-01-01', generateInteger(random, 0, 15_000)),
  },
];
const FIELD_VALUE_SHARE = 0.2;

export function generatePerson(random: Random, today: LocalDate, meanNotesLength: number): Person {
  const name = generatePersonName(random);
  const id = generateUuid(random);
  const createdAt = generatePastTimestamp(random, today);
  return {
    id,
    name,
    closeness: pickItem(random, WEIGHTED_CLOSENESS_LEVELS),
    notes: generateText(random, [getFirstName(name)], meanNotesLength),
    phone: random() < 0.5 ? `+1 202 555 0${generateInteger(random, 100, 199)}` : null,
    email: random() < 0.5 ? `${id.slice(0, 8)}@example.com` : null,
    contactRef: null,
    x: null,
    y: null,
    overdueDaysOverride: random() < 0.05 ? pickItem(random, [7, 14, 90, 180]) : null,
    isOverdueExempt: false,
    createdAt,
    updatedAt: createdAt,
  };
}

export function generateTags(
  random: Random,
  people: readonly Person[],
): Pick<Snapshot, 'tags' | 'personTags'> {
  const tags = TAG_NAMES.map((name) => ({ id: generateUuid(random), name }));
  const personTags = people.flatMap((person) => {
    const length = pickSkewedItem(random, [0, 1, 2]);
    const tagIds = new Set(Array.from({ length }, () => pickSkewedItem(random, tags).id));
    return Array.from(tagIds, (tagId) => ({ personId: person.id, tagId }));
  });
  return { tags, personTags };
}

export function generateFields(
  random: Random,
  people: readonly Person[],
): Pick<Snapshot, 'fieldDefs' | 'fieldValues'> {
  const fieldDefs = FIELDS.map(({ name, type }, order) => ({
    id: generateUuid(random),
    name,
    type,
    order,
  }));
  const fieldValues = people.flatMap((person) =>
    fieldDefs
      .filter(() => random() < FIELD_VALUE_SHARE)
      .map(({ id, order }) => ({
        personId: person.id,
        fieldId: id,
        value: FIELDS[order].generateValue(random),
      })),
  );
  return { fieldDefs, fieldValues };
}
