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
 * and including COMMIT. Expects each failure to change nothing, and the last run to change the data.
 */
export async function expectRollbackAtEachStatement(
  data: Partial<Snapshot>,
  operation: (database: Database, connection: SqlConnection) => Promise<unknown>,
) {
  const connection = openNodeConnection();
  await createTestDatabase(data, connection);
  const initialTables = await dumpTables(connection);
  const failedStatements: string[] = [];

  /** Resolves to whether `operation` rejected. */
  async function runWithFailure(failingIndex: number) {
    let statementCount = 0;
    const failingConnection = interceptStatements(connection, (source) => {
      if (statementCount++ !== failingIndex) return;
      failedStatements.push(source);
      throw new Error(`Injected failure at statement ${failingIndex}`);
    });
    try {
      await operation(createDatabase(failingConnection, randomUUID), failingConnection);
      return false;
    } catch (error) {
      const wasFailureInjected = statementCount > failingIndex;
      if (!wasFailureInjected) throw error;
      return true;
    }
  }

  for (let failingIndex = 0; await runWithFailure(failingIndex); failingIndex++) {
    expect(await dumpTables(connection)).toEqual(initialTables);
  }
  expect(failedStatements).toContain('COMMIT');
  expect(await dumpTables(connection)).not.toEqual(initialTables);
}
