import { Database as NodeDatabase } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '../../db/sqlConnection';

/** Opens real SQLite on Node with the semantics of expo-sqlite, for tests and benchmarks. */
export function openNodeConnection(path = ':memory:'): SqlConnection {
  const sqlite = new NodeDatabase(path);
  // Foreign keys are off by default on a phone. This driver supports WAL only in exclusive mode.
  sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');

  return {
    execAsync: async (source) => sqlite.exec(source),
    runAsync: async (source, params) => sqlite.run(source, params),
    getAllAsync: async <Row>(source: string, params: SqlValue[]) =>
      sqlite.all(source, params) as Row[],
    async withTransactionAsync(task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => sqlite.close(),
  };
}
