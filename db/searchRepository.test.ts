import { rankPeople } from '../domain/search/personSearch';
import { splitSearchQuery } from '../domain/search/splitSearchQuery';
import type { Snapshot } from '../domain/types';
import { buildEntry, buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { listPersonSummaries } from './networkRepository';
import { getPersonSnippet, searchPeople } from './searchRepository';

const DATA: Partial<Snapshot> = {
  people: [
    buildPerson({ id: 'sam', name: 'Sam Rivera', notes: 'Plays cello at the harbor' }),
    buildPerson({ id: 'eli', name: 'Eli Stone' }),
  ],
  groups: [{ id: 'group', name: 'Northwind', color: '#86BDDC' }],
  personGroups: [{ personId: 'sam', groupId: 'group' }],
  tags: [{ id: 'tag', name: 'buyer' }],
  personTags: [{ personId: 'sam', tagId: 'tag' }],
  fieldDefs: [{ id: 'field', name: 'Company', type: 'text', order: 0 }],
  fieldValues: [{ personId: 'sam', fieldId: 'field', value: 'Harbor Freightworks' }],
  entries: [buildEntry({ id: 'entry', date: '2027-01-05', text: 'Long lunch' })],
  entryPeople: [
    { entryId: 'entry', personId: 'sam', note: 'Wants pricing' },
    { entryId: 'entry', personId: 'eli', note: null },
  ],
};

function buildNamedPeople(names: string[]) {
  return { people: names.map((name) => buildPerson({ id: name })) };
}

async function searchNames(data: Partial<Snapshot>, query: string) {
  const database = await createTestDatabase(data);
  const matches = await searchPeople(database, splitSearchQuery(query));
  return rankPeople(await listPersonSummaries(database), matches).map((person) => person.name);
}

describe('searchPeople', () => {
  it.each([
    ['zoe', 'Zoë'],
    ['lucja', 'Łucja'],
    ['ирина', 'Ирина'],
    ['花子', '田中花子'],
    ['%', '100% Dan'],
    ['_', 'dan_b'],
    ["o'neil", 'O’Neil'],
  ])('matches %s only to %s', async (query, expectedName) => {
    const data = buildNamedPeople([
      'Zoë',
      'Łucja',
      'Ирина',
      '田中花子',
      '100% Dan',
      'dan_b',
      'O’Neil',
    ]);

    expect(await searchNames(data, query)).toEqual([expectedName]);
  });

  it.each([
    ['group', 'northw'],
    ['tag', 'buyer'],
    ['tag as displayed', '# buyer'],
    ['field value', 'freight'],
    ['notes', 'cello'],
    ['entry note', 'pricing'],
  ])('finds a person by their %s', async (_, query) => {
    expect(await searchNames(DATA, query)).toEqual(['Sam Rivera']);
  });

  it('does not search the shared text of an entry', async () => {
    expect(await searchNames(DATA, 'lunch')).toEqual([]);
  });

  it('matches words from different sources in any order', async () => {
    expect(await searchNames(DATA, 'pricing rivera northwind')).toEqual(['Sam Rivera']);
  });

  it('requires every word to match the same person', async () => {
    expect(await searchNames(DATA, 'eli cello')).toEqual([]);
  });

  it('matches everyone to a blank query', async () => {
    expect(await searchNames(DATA, '  ')).toEqual(['Sam Rivera', 'Eli Stone']);
  });

  it('accepts a query of thousands of words', async () => {
    const query = Array.from({ length: 3000 }, (_, index) => `word${index}`).join(' ');

    expect(await searchNames(DATA, query)).toEqual([]);
  });

  it('ranks a name match above a notes match', async () => {
    const people = [
      buildPerson({ id: 'Marta', notes: 'Sam’s sister' }),
      buildPerson({ id: 'Wissam' }),
    ];

    expect(await searchNames({ people }, 'sam')).toEqual(['Wissam', 'Marta']);
  });

  it('ranks the start of a name above the start of a word, and that above its middle', async () => {
    const data = buildNamedPeople(['Wissam Ali', 'Ada Samson', 'Sam Rivera']);

    expect(await searchNames(data, 'sam')).toEqual(['Sam Rivera', 'Ada Samson', 'Wissam Ali']);
  });
});

describe('getPersonSnippet', () => {
  async function getSnippet(personId: string, terms: string[]) {
    return getPersonSnippet(await createTestDatabase(DATA), { personId, terms });
  }

  it.each([
    ['north', { kind: 'group', title: null }],
    ['buyer', { kind: 'tag', title: null }],
    ['freight', { kind: 'field', title: 'Company' }],
    ['cello', { kind: 'notes', title: null }],
    ['pricing', { kind: 'entryNote', title: '2027-01-05' }],
  ])('identifies the source of %s', async (term, expectedSource) => {
    expect((await getSnippet('sam', [term]))?.source).toEqual(expectedSource);
  });

  it('returns the original text with the match marked', async () => {
    expect((await getSnippet('sam', ['freight']))?.snippet).toEqual([
      { text: 'Harbor ', isMatch: false },
      { text: 'Freight', isMatch: true },
      { text: 'works', isMatch: false },
    ]);
  });

  it('prefers the source that contains the most terms', async () => {
    expect((await getSnippet('sam', ['harbor', 'cello']))?.source.kind).toBe('notes');
  });

  it('returns null for text that belongs to another person', async () => {
    expect(await getSnippet('eli', ['pricing'])).toBeNull();
  });
});
