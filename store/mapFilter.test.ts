import { deleteCategory } from '../db/categoryRepository';
import { createTestDatabase } from '../test/createTestDatabase';
import { loadStore } from './loadStore';
import { selectMapFilter, setFilterIncludesNeighbors, updateMapFilter } from './mapFilter';

const data = {
  groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
  tags: [{ id: 'buyer', name: 'buyer' }],
};

async function createFilteredDatabase() {
  const database = await createTestDatabase(data);
  const store = await loadStore(database);
  store.dispatch(updateMapFilter({ groupIds: ['work'], tagIds: ['buyer'] }));
  return database;
}

it('restores the filter in a new store', async () => {
  const store = await loadStore(await createFilteredDatabase());

  expect(selectMapFilter(store.getState())).toMatchObject({
    groupIds: ['work'],
    tagIds: ['buyer'],
  });
});

it.each([
  ['group', 'work', { groupIds: [], tagIds: ['buyer'] }],
  ['tag', 'buyer', { groupIds: ['work'], tagIds: [] }],
] as const)('drops a deleted %s from the filter', async (kind, id, expectedFilter) => {
  const database = await createFilteredDatabase();

  await deleteCategory(database, { kind, id });

  const store = await loadStore(database);
  expect(selectMapFilter(store.getState())).toMatchObject(expectedFilter);
});

it('excludes the neighbors of a person set that included them', async () => {
  const store = await loadStore(await createTestDatabase());
  store.dispatch(
    updateMapFilter({ personSet: { name: 'Thin', personIds: ['sam'], includesNeighbors: true } }),
  );

  store.dispatch(setFilterIncludesNeighbors(false));

  expect(selectMapFilter(store.getState()).personSet?.includesNeighbors).toBe(false);
});
