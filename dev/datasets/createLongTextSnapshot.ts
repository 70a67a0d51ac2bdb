import { MAX_CONNECTION_LABEL_LENGTH, MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import type { LocalDate, Snapshot } from '../../domain/types';
import { createSampleSnapshot } from './createSampleSnapshot';

const NAMES = [
  'Maximiliana '.padEnd(MAX_PERSON_NAME_LENGTH, 'Featherstonehaugh-Wolff '),
  'نور الهدى عبد الرحمن',
  '田中花子',
  '🌻 Sunny 👩‍👩‍👧‍👦',
  'Ирина Соколова',
];
const LONG_LABEL = 'was introduced, at the harbor festival two summers ago, by way of'.slice(
  0,
  MAX_CONNECTION_LABEL_LENGTH,
);
const LONG_GROUP_NAME = 'Northwind International Freight, Warehousing and Customs Brokerage';
const TAG_COUNT = 40;

/** Returns the sample with the longest names and labels, 40 tags, emoji and non-Latin scripts. */
export function createLongTextSnapshot(today: LocalDate): Snapshot {
  const snapshot = createSampleSnapshot(today);
  NAMES.forEach((name, index) => {
    snapshot.people[index].name = name;
  });
  snapshot.connections[0].label = LONG_LABEL;
  snapshot.groups[0].name = LONG_GROUP_NAME;

  for (let index = snapshot.tags.length; index < TAG_COUNT; index += 1) {
    const tagId = `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
    snapshot.tags.push({ id: tagId, name: `conference ${1990 + index}` });
    snapshot.personTags.push({ personId: snapshot.people[0].id, tagId });
  }
  return snapshot;
}
