import type { Positions } from '../domain/types';
import type { Database } from './database';

export function listPositions(database: Database): Promise<Positions> {
  return database.enqueueRead((sql) =>
    sql.getJson(`
      SELECT json_group_object(id, json_object('x', x, 'y', y))
      FROM people WHERE x IS NOT NULL AND y IS NOT NULL`),
  );
}

async function updatePositions(
  database: Database,
  positions: Positions,
  condition: string,
): Promise<Positions> {
  const rows = await database.enqueueTransaction((sql) =>
    sql.getRows<{ id: string }>(
      `UPDATE people SET x = position.value ->> 'x', y = position.value ->> 'y'
       FROM json_each(?) AS position
       WHERE people.id = position.key AND (${condition})
       RETURNING id`,
      [JSON.stringify(positions)],
    ),
  );
  return Object.fromEntries(rows.map(({ id }) => [id, positions[id]]));
}

/** Returns the positions that were written: those of the people who still exist. */
export function savePositions(database: Database, positions: Positions): Promise<Positions> {
  return updatePositions(database, positions, 'TRUE');
}

/** Like `savePositions`, but skips everyone who already has a position. */
export function saveInitialPositions(database: Database, positions: Positions): Promise<Positions> {
  return updatePositions(database, positions, 'x IS NULL OR y IS NULL');
}
