import type { SqlConnection, SqlValue } from '../../db/sqlConnection';

/** Calls `onStatement` before each statement, BEGIN and COMMIT included. Throwing fails it. */
export function interceptStatements(
  connection: SqlConnection,
  onStatement: (source: string) => void | Promise<void>,
): SqlConnection {
  return {
    async execAsync(source) {
      await onStatement(source);
      return connection.execAsync(source);
    },
    async runAsync(source, params) {
      await onStatement(source);
      return connection.runAsync(source, params);
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      await onStatement(source);
      return connection.getAllAsync<Row>(source, params);
    },
    // Left unbound, so that it issues BEGIN and COMMIT through the `execAsync` above.
    withTransactionAsync: connection.withTransactionAsync,
    closeAsync: () => connection.closeAsync(),
  };
}
