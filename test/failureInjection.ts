import { randomUUID } from 'node:crypto';

import { createDatabase, type Database } from '../db/database';
import type { SqlConnection } from '../db/sqlConnection';
import { interceptStatements } from '../dev/fakes/interceptStatements';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import type { Snapshot } from '../domain/types';
import { createTestDatabase } from './createTestDatabase';
import { dumpTables } from './dumpTables';

/**
 * Runs `operation` on `data` once for each statement that it issues, failing that statement, up to
 * and including COMMIT. Expects each failure to change nothing, and a last run to succeed.
 */
export async function expectRollbackAtEachStatement(
  data: Partial<Snapshot>,
  operation: (database: Database, connection: SqlConnection) => Promise<unknown>,
) {
  const connection = openNodeConnection();
  await createTestDatabase(data, connection);
  const initialTables = await dumpTables(connection);

  let failedStatement = '';
  for (let failingIndex = 0; failedStatement !== 'COMMIT'; failingIndex++) {
    let statementIndex = 0;
    const failingConnection = interceptStatements(connection, (source) => {
      if (statementIndex++ !== failingIndex) return;
      failedStatement = source;
      throw new Error(`Injected failure at statement ${failingIndex}`);
    });

    const result = operation(createDatabase(failingConnection, randomUUID), failingConnection);

    await expect(result).rejects.toThrow();
    expect(statementIndex).toBeGreaterThan(failingIndex);
    expect(await dumpTables(connection)).toEqual(initialTables);
  }

  await operation(createDatabase(connection, randomUUID), connection);
  expect(await dumpTables(connection)).not.toEqual(initialTables);
}
