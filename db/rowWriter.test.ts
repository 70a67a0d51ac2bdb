import { buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import type { Database } from './database';
import { RowNotFoundError } from './errors';
import { updateRow } from './rowWriter';

function getStoredPerson(database: Database) {
  return database.enqueueRead((sql) => sql.getRow('SELECT * FROM people'));
}

describe('insertRows', () => {
  it('fills the derived columns', async () => {
    const people = [buildPerson({ name: 'Zoë', notes: 'CAFÉ' })];

    const storedPerson = await getStoredPerson(await createTestDatabase({ people }));

    expect(storedPerson).toMatchObject({ searchName: 'zoe', searchText: 'cafe' });
  });

  it('removes NUL and replaces a lone surrogate', async () => {
    const people = [buildPerson({ notes: 'a\0b\uD83E' })];

    const storedPerson = await getStoredPerson(await createTestDatabase({ people }));

    expect(storedPerson).toMatchObject({ notes: 'ab\uFFFD' });
  });
});

describe('updateRow', () => {
  it('updates only the derived columns of the changed columns', async () => {
    const database = await createTestDatabase({ people: [buildPerson({ notes: 'Climbs' })] });

    await database.enqueueTransaction((sql) =>
      updateRow(sql, 'people', { id: 'sam' }, { name: 'Émile' }),
    );

    expect(await getStoredPerson(database)).toMatchObject({
      searchName: 'emile',
      searchText: 'climbs',
    });
  });

  it('rejects a key that matches no row', async () => {
    const database = await createTestDatabase();

    const update = database.enqueueTransaction((sql) =>
      updateRow(sql, 'people', { id: 'sam' }, { name: 'Sam' }),
    );

    await expect(update).rejects.toThrow(RowNotFoundError);
  });
});
