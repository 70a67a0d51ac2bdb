import { addDays } from '../domain/dates';
import { buildEntry, buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { getLatestEntryExcerpt } from './entryExcerptRepository';

/** `notes` maps the name of each attendee, which is also their id, to their note. */
type TestEntry = { date: string; text?: string; notes: Record<string, string | null> };

function createJournal(names: string[], entries: TestEntry[]) {
  return createTestDatabase({
    people: names.map((id) => buildPerson({ id })),
    entries: entries.map(({ date, text = '' }) => buildEntry({ id: date, date, text })),
    entryPeople: entries.flatMap(({ date, notes }) =>
      Object.entries(notes).map(([personId, note]) => ({ entryId: date, personId, note })),
    ),
  });
}

describe('getLatestEntryExcerpt', () => {
  it('returns null for a person who is in no entry', async () => {
    const database = await createJournal(
      ['Sam'],
      [{ date: '2027-01-05', text: 'Call Sam.', notes: {} }],
    );

    expect(await getLatestEntryExcerpt(database, 'Sam')).toBeNull();
  });

  it('returns null for an unknown personId', async () => {
    expect(await getLatestEntryExcerpt(await createTestDatabase(), 'deleted')).toBeNull();
  });

  it('gives each of nine attendees only their own note', async () => {
    const names = ['Ada', 'Bea', 'Cleo', 'Dev', 'Eli', 'Finn', 'Gus', 'Hana', 'Ivo'];
    const notes = Object.fromEntries(names.map((name, index) => [name, `Color formula ${index}`]));
    const database = await createJournal(names, [
      { date: '2027-01-05', text: names.join(', '), notes },
    ]);

    const excerpts = await Promise.all(names.map((name) => getLatestEntryExcerpt(database, name)));

    expect(excerpts.map((excerpt) => excerpt?.text)).toEqual(Object.values(notes));
  });

  it('prefers a later mention to an earlier note', async () => {
    const database = await createJournal(
      ['Sam', 'Eli'],
      [
        { date: '2027-01-05', text: 'Sam signed.', notes: { Sam: null, Eli: null } },
        { date: '2027-01-02', notes: { Sam: 'Wants pricing.' } },
      ],
    );

    expect(await getLatestEntryExcerpt(database, 'Sam')).toMatchObject({
      date: '2027-01-05',
      text: 'Sam signed.',
    });
  });

  it('skips any number of later entries that say nothing about the person', async () => {
    const laterEntries = Array.from({ length: 25 }, (_, index) => ({
      date: addDays('2027-01-03', index),
      text: 'Eli is moving.',
      notes: { Sam: null, Eli: null },
    }));
    const database = await createJournal(
      ['Sam', 'Eli'],
      [{ date: '2027-01-02', notes: { Sam: 'Wants pricing.' } }, ...laterEntries],
    );

    expect(await getLatestEntryExcerpt(database, 'Sam')).toMatchObject({
      date: '2027-01-02',
      text: 'Wants pricing.',
    });
  });

  it('falls back to the date of the latest shared entry', async () => {
    const database = await createJournal(
      ['Sam', 'Eli'],
      [
        { date: '2027-01-02', text: 'Team lunch.', notes: { Sam: null, Eli: null } },
        { date: '2027-01-05', text: 'Eli is moving.', notes: { Sam: null, Eli: 'Porto' } },
      ],
    );

    expect(await getLatestEntryExcerpt(database, 'Sam')).toEqual({
      date: '2027-01-05',
      text: null,
      otherAttendeeCount: 1,
    });
  });

  it('does not match inside the name of a person who did not attend', async () => {
    const database = await createJournal(
      ['Ann', 'Eli', 'Mary Ann'],
      [{ date: '2027-01-05', text: 'Mary Ann is moving.', notes: { Ann: null, Eli: null } }],
    );

    expect(await getLatestEntryExcerpt(database, 'Ann')).toMatchObject({ text: null });
  });
});
