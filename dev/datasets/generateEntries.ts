import { addDays } from '../../domain/dates';
import type { Random } from '../../domain/random';
import type { Entry, EntryPerson, LocalDate, Person, Snapshot } from '../../domain/types';
import { generateSentence, generateText } from './generateText';
import { generateUuid, pickSkewedItem } from './generateValues';

const ATTENDEE_COUNTS = [1, 2, 3, 4, 5];
const ATTENDEE_NOTE_SHARE = 0.3;

type EntryOptions = { today: LocalDate; entryCount: number; meanTextLength: number };

/** Generates one entry per date, going back from the day before `today`. */
export function generateEntries(
  random: Random,
  communities: readonly Person[][],
  { today, entryCount, meanTextLength }: EntryOptions,
): Pick<Snapshot, 'entries' | 'entryPeople'> {
  const entries: Entry[] = [];
  const entryPeople: EntryPerson[] = [];

  for (let daysAgo = 1; daysAgo <= entryCount; daysAgo++) {
    const id = generateUuid(random);
    const date = addDays(today, -daysAgo);
    const attendees = pickAttendees(random, pickSkewedItem(random, communities));
    const names = attendees.map((person) => person.name);
    const text = generateText(random, names, meanTextLength);
    entries.push({ id, date, text, updatedAt: `${date}T09:00:00.000Z` });
    attendees.forEach((person) => {
      const note = random() < ATTENDEE_NOTE_SHARE ? generateSentence(random, person.name) : null;
      entryPeople.push({ entryId: id, personId: person.id, note });
    });
  }
  return { entries, entryPeople };
}

function pickAttendees(random: Random, community: readonly Person[]): Person[] {
  const length = pickSkewedItem(random, ATTENDEE_COUNTS);
  return Array.from(new Set(Array.from({ length }, () => pickSkewedItem(random, community))));
}
