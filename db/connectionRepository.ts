import { getLabelSourceId, type ConnectionInput } from '../domain/connections/connectionInput';
import { trimToNull } from '../domain/text';
import type { ConnectionSummary } from '../domain/types';
import type { Database } from './database';
import { insertRows, updateRow } from './rowWriter';
import type { SqlExecutor } from './sqlExecutor';

export type ConnectionUpdate = ConnectionInput & { id: string };

/** Another connection joins the same two people. */
export class DuplicateConnectionError extends Error {
  override name = 'DuplicateConnectionError';
}

function toConnectionRow(id: string, input: ConnectionInput): ConnectionSummary {
  const { sourceId, targetId, direction } = input;
  const [personAId, personBId] = [sourceId, targetId].sort();
  const label = trimToNull(input.label);
  const labelSourcePersonId =
    label === null ? null : getLabelSourceId(direction, sourceId, targetId);
  return { id, personAId, personBId, label, labelSourcePersonId };
}

/** The UNIQUE constraint's error cannot be told from other constraint errors on every platform. */
async function assertUniquePair(sql: SqlExecutor, row: ConnectionSummary): Promise<void> {
  const duplicate = await sql.getRow<{ id: string }>(
    'SELECT id FROM connections WHERE personAId = ? AND personBId = ? AND id <> ?',
    [row.personAId, row.personBId, row.id],
  );
  if (duplicate !== null) {
    throw new DuplicateConnectionError(
      `Connection ${duplicate.id} already joins ${row.personAId} and ${row.personBId}`,
    );
  }
}

export function insertConnection(database: Database, input: ConnectionInput): Promise<void> {
  const row = toConnectionRow(database.createId(), input);
  return database.enqueueTransaction(async (sql) => {
    await assertUniquePair(sql, row);
    await insertRows(sql, 'connections', [{ ...row, createdAt: new Date().toISOString() }]);
  });
}

/** Runs as a deletion, because it can remove the label's text. */
export function updateConnection(database: Database, update: ConnectionUpdate): Promise<void> {
  const row = toConnectionRow(update.id, update);
  return database.enqueueDeletion(async (sql) => {
    await assertUniquePair(sql, row);
    await updateRow(sql, 'connections', { id: row.id }, row);
  });
}

export async function deleteConnection(database: Database, connectionId: string): Promise<void> {
  await database.enqueueDeletion((sql) =>
    sql.runStatement('DELETE FROM connections WHERE id = ?', [connectionId]),
  );
}
