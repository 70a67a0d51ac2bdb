import { buildEntry, buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { listGroups, listPersonSummaries } from './networkRepository';

describe('listPersonSummaries', () => {
  it('returns an empty list for an empty database', async () => {
    expect(await listPersonSummaries(await createTestDatabase())).toEqual([]);
  });

  it('takes lastMetDate from the latest entry that includes the person', async () => {
    const database = await createTestDatabase({
      people: [buildPerson({ id: 'sam' })],
      entries: [
        buildEntry({ id: 'second', date: '2027-01-04' }),
        buildEntry({ id: 'first', date: '2027-01-02' }),
        buildEntry({ id: 'unattended', date: '2027-01-06' }),
      ],
      entryPeople: [
        { entryId: 'second', personId: 'sam', note: null },
        { entryId: 'first', personId: 'sam', note: null },
      ],
    });

    const [summary] = await listPersonSummaries(database);

    expect(summary.lastMetDate).toBe('2027-01-04');
  });

  it('lists the group and tag ids of each person', async () => {
    const database = await createTestDatabase({
      people: [buildPerson({ id: 'sam' }), buildPerson({ id: 'eli' })],
      groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
      tags: [{ id: 'buyer', name: 'buyer' }],
      personGroups: [{ personId: 'sam', groupId: 'work' }],
      personTags: [{ personId: 'sam', tagId: 'buyer' }],
    });

    expect(await listPersonSummaries(database)).toMatchObject([
      { id: 'sam', groupIds: ['work'], tagIds: ['buyer'] },
      { id: 'eli', groupIds: [], tagIds: [] },
    ]);
  });

  it('does not load notes', async () => {
    const database = await createTestDatabase({ people: [buildPerson({ notes: 'Private' })] });

    expect(JSON.stringify(await listPersonSummaries(database))).not.toMatch(/private/i);
  });
});

describe('listGroups', () => {
  it('sorts by name, ignoring case and accents', async () => {
    const database = await createTestDatabase({
      groups: ['Zen', 'École', 'art'].map((name) => ({ id: name, name, color: '#86BDDC' })),
    });

    const groups = await listGroups(database);

    expect(groups.map((group) => group.name)).toEqual(['art', 'École', 'Zen']);
  });
});
