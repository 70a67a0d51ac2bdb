import { splitSearchQuery } from '../domain/search/splitSearchQuery';
import type { Snapshot } from '../domain/types';
import { buildEntry, buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { listEntrySummaries } from './entrySummaryRepository';

const DATA = {
  people: [
    buildPerson({ id: 'zoe', name: 'Zoë Marsh' }),
    buildPerson({ id: 'hanako', name: '田中花子' }),
  ],
  entries: [
    buildEntry({ id: 'second', date: '2027-01-02', text: 'Lunch at O’Neil’s, 10% off.' }),
    buildEntry({ id: 'third', date: '2027-01-03', text: '' }),
    buildEntry({ id: 'first', date: '2027-01-01', text: 'A quiet lunch.' }),
  ],
  entryPeople: [
    { entryId: 'second', personId: 'zoe', note: 'Wants a kiln.' },
    { entryId: 'third', personId: 'zoe', note: null },
    { entryId: 'third', personId: 'hanako', note: 'Moves to Lisbon.' },
  ],
};

async function searchEntries(data: Partial<Snapshot>, query: string, limit = 10) {
  const database = await createTestDatabase(data);
  return listEntrySummaries(database, { terms: splitSearchQuery(query), limit });
}

it('lists the newest entries up to the limit', async () => {
  const entries = await searchEntries(DATA, '', 2);

  expect(entries.map((entry) => entry.date)).toEqual(['2027-01-03', '2027-01-02']);
});

it('lists attendees in the order in which they were attached', async () => {
  const [entry] = await searchEntries(DATA, '');

  expect(entry.personIds).toEqual(['zoe', 'hanako']);
});

it.each([
  ['LUNCH', ['2027-01-02', '2027-01-01']],
  ['zoe', ['2027-01-03', '2027-01-02']],
  ['花子', ['2027-01-03']],
  ['lisbon', ['2027-01-03']],
  ['kiln marsh lunch', ['2027-01-02']],
  ['quiet zoe', []],
  ["o'neil", ['2027-01-02']],
  ['10', ['2027-01-02']],
  ['%', ['2027-01-02']],
  ['_', []],
])('finds "%s" in the entries of %j', async (query, expectedDates) => {
  const entries = await searchEntries(DATA, query);

  expect(entries.map((entry) => entry.date)).toEqual(expectedDates);
});

describe('preview', () => {
  it('is the text if there is any', async () => {
    const [, entry] = await searchEntries(DATA, '');

    expect(entry.preview).toEqual({ personId: null, text: 'Lunch at O’Neil’s, 10% off.' });
  });

  it('is the first note if there is no text', async () => {
    const [entry] = await searchEntries(DATA, '');

    expect(entry.preview).toEqual({ personId: 'hanako', text: 'Moves to Lisbon.' });
  });

  it('is the note that matches', async () => {
    const [entry] = await searchEntries(DATA, 'kiln');

    expect(entry.preview).toEqual({ personId: 'zoe', text: 'Wants a kiln.' });
  });

  it('is null if nothing is written', async () => {
    const [entry] = await searchEntries({ entries: [buildEntry()] }, '');

    expect(entry.preview).toBeNull();
  });

  it('holds only the opening of a long text', async () => {
    const [entry] = await searchEntries(
      { entries: [buildEntry({ text: 'x'.repeat(100_000) })] },
      '',
    );

    expect(entry.preview?.text).toHaveLength(320);
  });

  it.each(['plain ', 'Straße ', 'e\u0301 '])(
    'holds a match that follows 5,000 × "%s"',
    async (word) => {
      const text = `${word.repeat(5000)}harbor ${word.repeat(5000)}`;

      const [entry] = await searchEntries({ entries: [buildEntry({ text })] }, 'harbor');

      expect(entry.preview?.text).toContain('harbor');
    },
  );
});
