import { buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { listPositions, saveInitialPositions, savePositions } from './positionRepository';

const people = [buildPerson({ id: 'placed', x: 0, y: -12.5 }), buildPerson({ id: 'unplaced' })];

it('lists only the people who have a position', async () => {
  const database = await createTestDatabase({ people });

  expect(await listPositions(database)).toEqual({ placed: { x: 0, y: -12.5 } });
});

it('replaces a saved position', async () => {
  const database = await createTestDatabase({ people });

  await savePositions(database, { placed: { x: 40, y: 0.25 } });

  expect(await listPositions(database)).toEqual({ placed: { x: 40, y: 0.25 } });
});

it('skips the position of a deleted person', async () => {
  const database = await createTestDatabase({ people });

  expect(await savePositions(database, { deleted: { x: 1, y: 2 } })).toEqual({});
});

it('never overwrites a saved position with an initial one', async () => {
  const database = await createTestDatabase({ people });

  await saveInitialPositions(database, { placed: { x: 1, y: 2 }, unplaced: { x: 3, y: 4 } });

  expect(await listPositions(database)).toEqual({
    placed: { x: 0, y: -12.5 },
    unplaced: { x: 3, y: 4 },
  });
});
