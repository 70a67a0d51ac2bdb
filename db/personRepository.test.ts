import { EMPTY_PERSON_PROFILE, type PersonProfile } from '../domain/people/personProfile';
import type { Snapshot } from '../domain/types';
import { buildConnection, buildEntry, buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { expectRollbackAtEachStatement } from '../test/failureInjection';
import type { Database } from './database';
import { getDeviceValues, setDeviceValue } from './deviceValueRepository';
import { RowNotFoundError } from './errors';
import { createPerson, deletePerson, getPersonProfile, savePerson } from './personRepository';

const DATA: Partial<Snapshot> = {
  people: [buildPerson({ id: 'sam', x: 0, y: -40.5 }), buildPerson({ id: 'priya' })],
  connections: [buildConnection(['sam', 'priya'])],
  groups: ['work', 'hobby'].map((id) => ({ id, name: id, color: '#86BDDC' })),
  tags: ['buyer', 'mentor'].map((id) => ({ id, name: id })),
  personGroups: [{ personId: 'sam', groupId: 'work' }],
  personTags: [{ personId: 'sam', tagId: 'buyer' }],
  fieldDefs: ['kids', 'coffee'].map((id, order) => ({ id, name: id, type: 'text', order })),
  fieldValues: [{ personId: 'sam', fieldId: 'kids', value: 'Mia, 7' }],
  entries: [buildEntry({ id: 'lunch', text: 'Lunch with Sam.' })],
  entryPeople: [{ entryId: 'lunch', personId: 'sam', note: 'Renewal in March.' }],
};

const PROFILE: PersonProfile = {
  name: 'Samuel Rivera',
  closeness: 5,
  notes: 'Says "olá" 👋\nPrefers a call.',
  phone: '+1 202 555 0143',
  email: 'sam@northwind.example',
  contactRef: '17',
  overdueDaysOverride: 14,
  isOverdueExempt: false,
  groupIds: ['hobby'],
  tagIds: ['mentor'],
  fieldValues: { coffee: 'Flat white' },
};

function readRows(database: Database, source: string) {
  return database.enqueueRead((sql) => sql.getRows(source));
}

describe('getPersonProfile', () => {
  it('returns null for an unknown id', async () => {
    expect(await getPersonProfile(await createTestDatabase(DATA), 'unknown')).toBeNull();
  });
});

describe.each([
  { target: 'a new person', personId: null, draftKey: 'personDraft:new' },
  { target: 'an existing person', personId: 'sam', draftKey: 'personDraft:sam' },
])('savePerson for $target', ({ personId, draftKey }) => {
  it('stores exactly the profile', async () => {
    const database = await createTestDatabase(DATA);

    const savedId = await savePerson(database, { personId, profile: PROFILE });

    expect(await getPersonProfile(database, savedId)).toEqual(PROFILE);
  });

  it('deletes that draft and no other', async () => {
    const database = await createTestDatabase(DATA);
    await setDeviceValue(database, draftKey, { name: 'Samuel' });
    await setDeviceValue(database, 'personDraft:priya', { name: 'Priya N.' });

    await savePerson(database, { personId, profile: PROFILE });

    const keys = Object.keys(await getDeviceValues(database));
    expect(keys.filter((key) => key.startsWith('personDraft:'))).toEqual(['personDraft:priya']);
  });

  it('changes nothing if any statement fails', () =>
    expectRollbackAtEachStatement(DATA, (database) =>
      savePerson(database, { personId, profile: PROFILE }),
    ));
});

describe('savePerson', () => {
  it('keeps the position and the creation time', async () => {
    const database = await createTestDatabase(DATA);

    await savePerson(database, { personId: 'sam', profile: PROFILE });

    expect(await readRows(database, "SELECT x, y, createdAt FROM people WHERE id = 'sam'")).toEqual(
      [{ x: 0, y: -40.5, createdAt: '2027-01-01T09:00:00.000Z' }],
    );
  });

  it('stores 100,000 characters of notes', async () => {
    const database = await createTestDatabase(DATA);
    const notes = 'Ten chars '.repeat(10_000);

    await savePerson(database, { personId: 'sam', profile: { ...PROFILE, notes } });

    expect(await getPersonProfile(database, 'sam')).toMatchObject({ notes });
  });

  it('rejects an unknown personId', async () => {
    const database = await createTestDatabase(DATA);

    const result = savePerson(database, { personId: 'unknown', profile: PROFILE });

    await expect(result).rejects.toThrow(RowNotFoundError);
  });
});

describe('createPerson', () => {
  it('stores the trimmed name with default values', async () => {
    const database = await createTestDatabase();

    const personId = await createPerson(database, ' Eli Stone ');

    expect(await getPersonProfile(database, personId)).toEqual({
      ...EMPTY_PERSON_PROFILE,
      name: 'Eli Stone',
      closeness: 3,
    });
  });
});

describe('deletePerson', () => {
  it.each(['connections', 'personGroups', 'personTags', 'fieldValues', 'entryPeople'])(
    'deletes their rows of %s',
    async (table) => {
      const database = await createTestDatabase(DATA);

      await deletePerson(database, 'sam');

      expect(await readRows(database, `SELECT * FROM ${table}`)).toEqual([]);
    },
  );

  it('keeps the text of their entries', async () => {
    const database = await createTestDatabase(DATA);

    await deletePerson(database, 'sam');

    expect(await readRows(database, 'SELECT text FROM entries')).toEqual([
      { text: 'Lunch with Sam.' },
    ]);
  });

  it('deletes an entry that is left without text and people', async () => {
    const database = await createTestDatabase({ ...DATA, entries: [buildEntry({ id: 'lunch' })] });

    await deletePerson(database, 'sam');

    expect(await readRows(database, 'SELECT id FROM entries')).toEqual([]);
  });

  it('deletes their draft', async () => {
    const database = await createTestDatabase(DATA);
    await setDeviceValue(database, 'personDraft:sam', { notes: 'Private' });

    await deletePerson(database, 'sam');

    expect(await getDeviceValues(database)).not.toHaveProperty(['personDraft:sam']);
  });

  it('changes nothing if any statement fails', () =>
    expectRollbackAtEachStatement(DATA, (database) => deletePerson(database, 'sam')));
});
