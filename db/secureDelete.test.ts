import { EMPTY_PERSON_PROFILE } from '../domain/people/personProfile';
import type { Snapshot } from '../domain/types';
import { buildConnection, buildEntry, buildPerson, buildSnapshot } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { setUpTemporaryDatabaseFile } from '../test/temporaryDatabaseFile';
import { deleteCategory } from './categoryRepository';
import { deleteConnection } from './connectionRepository';
import type { Database } from './database';
import { setDeviceValue } from './deviceValueRepository';
import { saveEntry } from './entryRepository';
import { deleteFieldDef } from './fieldRepository';
import { createPerson, deletePerson, savePerson } from './personRepository';
import { restoreSnapshot } from './snapshotRepository';

type Case = {
  name: string;
  data: Partial<Snapshot>;
  deleteText(database: Database): Promise<unknown>;
};

const SECRET = 'zqxsecretzqx';
/** Spans several overflow pages. */
const LONG_SECRET = SECRET.repeat(2000);

const file = setUpTemporaryDatabaseFile();

function isSecretOnDisk() {
  return file.readBytes().includes(SECRET);
}

it.each<Case>([
  {
    name: 'a deleted person',
    data: { people: [buildPerson({ name: SECRET, notes: LONG_SECRET })] },
    deleteText: (database) => deletePerson(database, 'sam'),
  },
  {
    name: 'cleared notes',
    data: { people: [buildPerson({ notes: LONG_SECRET })] },
    deleteText: (database) =>
      savePerson(database, { personId: 'sam', profile: { ...EMPTY_PERSON_PROFILE, name: 'Sam' } }),
  },
  {
    name: 'a deleted connection',
    data: {
      people: [buildPerson({ id: 'eli' }), buildPerson({ id: 'sam' })],
      connections: [buildConnection(['eli', 'sam'], { label: SECRET })],
    },
    deleteText: (database) => deleteConnection(database, 'eli-sam'),
  },
  {
    name: 'a deleted tag',
    data: { tags: [{ id: 'tag', name: SECRET }] },
    deleteText: (database) => deleteCategory(database, { kind: 'tag', id: 'tag' }),
  },
  {
    name: 'the values of a deleted field',
    data: {
      people: [buildPerson()],
      fieldDefs: [{ id: 'kids', name: 'Kids', type: 'text', order: 0 }],
      fieldValues: [{ personId: 'sam', fieldId: 'kids', value: SECRET }],
    },
    deleteText: (database) => deleteFieldDef(database, 'kids'),
  },
  {
    name: 'a deleted entry',
    data: { entries: [buildEntry({ date: '2027-01-05', text: LONG_SECRET })] },
    deleteText: (database) =>
      saveEntry(database, { date: '2027-01-05', content: { text: '', attendees: [] } }),
  },
  {
    name: 'the data that a restore replaced',
    data: { people: [buildPerson({ name: SECRET, notes: LONG_SECRET })] },
    deleteText: (database) => restoreSnapshot(database, buildSnapshot()),
  },
])('leaves no bytes of $name', async ({ data, deleteText }) => {
  const database = await createTestDatabase(data, file.openConnection());
  expect(isSecretOnDisk()).toBe(true);

  await deleteText(database);

  expect(isSecretOnDisk()).toBe(false);
});

it('leaves no bytes of a person who was only in the write-ahead log', async () => {
  const database = await createTestDatabase({}, file.openConnection());
  const personId = await createPerson(database, SECRET);
  expect(isSecretOnDisk()).toBe(true);

  await deletePerson(database, personId);

  expect(isSecretOnDisk()).toBe(false);
});

it('leaves no bytes of a discarded draft', async () => {
  const database = await createTestDatabase({}, file.openConnection());
  await setDeviceValue(database, 'personDraft:new', { notes: SECRET });
  expect(isSecretOnDisk()).toBe(true);

  await setDeviceValue(database, 'personDraft:new', null);

  expect(isSecretOnDisk()).toBe(false);
});
