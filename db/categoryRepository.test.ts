import { buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { expectRollbackAtEachStatement } from '../test/failureInjection';
import {
  deleteCategory,
  findOrInsertCategory,
  insertCategory,
  renameCategory,
  setCategoryMembers,
  setGroupColor,
} from './categoryRepository';
import type { Database } from './database';
import { DuplicateNameError } from './errors';
import { listGroups, listPersonSummaries, listTags } from './networkRepository';

const data = {
  people: [buildPerson({ id: 'sam' }), buildPerson({ id: 'eli' })],
  groups: [
    { id: 'school', name: 'École', color: '#86BDDC' },
    { id: 'work', name: 'Work', color: '#E39AA6' },
  ],
  tags: [
    { id: 'school', name: 'École' },
    { id: 'work', name: 'Work' },
  ],
  personGroups: [{ personId: 'sam', groupId: 'work' }],
  personTags: [{ personId: 'sam', tagId: 'work' }],
};

describe.each([
  { kind: 'group', listRows: listGroups, idProperty: 'groupIds' },
  { kind: 'tag', listRows: listTags, idProperty: 'tagIds' },
] as const)('a $kind', ({ kind, listRows, idProperty }) => {
  let database: Database;

  beforeEach(async () => {
    database = await createTestDatabase(data);
  });

  async function listNames() {
    return (await listRows(database)).map(({ name }) => name);
  }

  it('is inserted without outer spaces', async () => {
    await insertCategory(database, { kind, name: ' Studio ' });

    expect(await listNames()).toEqual(['École', 'Studio', 'Work']);
  });

  it.each(['work', ' Work ', 'éCOLE'])('cannot be inserted as "%s"', async (name) => {
    await expect(insertCategory(database, { kind, name })).rejects.toThrow(DuplicateNameError);
  });

  it('is found by its name in another case', async () => {
    expect(await findOrInsertCategory(database, { kind, name: ' WORK' })).toBe('work');
  });

  it('is inserted if its name is not found', async () => {
    const id = await findOrInsertCategory(database, { kind, name: 'Art' });

    expect((await listRows(database))[0]).toMatchObject({ id, name: 'Art' });
  });

  it('can be renamed to its own name in another case', async () => {
    await renameCategory(database, { kind, id: 'work', name: 'WORK' });

    expect(await listNames()).toEqual(['École', 'WORK']);
  });

  it('cannot be renamed to the name of another', async () => {
    const result = renameCategory(database, { kind, id: 'school', name: 'work' });

    await expect(result).rejects.toThrow(DuplicateNameError);
  });

  it('has its members replaced', async () => {
    await setCategoryMembers(database, { kind, id: 'work', personIds: ['eli'] });

    expect(await listPersonSummaries(database)).toMatchObject([
      { id: 'sam', [idProperty]: [] },
      { id: 'eli', [idProperty]: ['work'] },
    ]);
  });

  it('is unchanged if any statement of replacing its members fails', async () => {
    await expectRollbackAtEachStatement(data, (failingDatabase) =>
      setCategoryMembers(failingDatabase, { kind, id: 'work', personIds: ['eli'] }),
    );
  });

  it('is unchanged if any statement of its deletion fails', async () => {
    await expectRollbackAtEachStatement(data, (failingDatabase) =>
      deleteCategory(failingDatabase, { kind, id: 'work' }),
    );
  });

  it('is deleted', async () => {
    await deleteCategory(database, { kind, id: 'work' });

    expect(await listNames()).toEqual(['École']);
  });

  it('cascades its deletion to its memberships, not to its members', async () => {
    await deleteCategory(database, { kind, id: 'work' });

    expect(await listPersonSummaries(database)).toMatchObject([
      { id: 'sam', [idProperty]: [] },
      { id: 'eli' },
    ]);
  });
});

describe('the color of a group', () => {
  it('starts as the first unused color of the palette', async () => {
    const database = await createTestDatabase(data);

    await insertCategory(database, { kind: 'group', name: 'Art' });

    expect((await listGroups(database))[0]).toMatchObject({ name: 'Art', color: '#C1AAD8' });
  });

  it('can be changed', async () => {
    const database = await createTestDatabase(data);

    await setGroupColor(database, { id: 'work', color: '#8FD3CF' });

    expect(await listGroups(database)).toMatchObject([{ color: '#86BDDC' }, { color: '#8FD3CF' }]);
  });
});
