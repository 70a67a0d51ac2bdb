import { sanitizeText } from '../domain/text';
import type { SqlConnection, SqlValue } from './sqlConnection';

/** Runs statements for a queued task. It must not be used after the task has settled. */
export type SqlExecutor = {
  /** Runs one or more statements without parameters. */
  runScript(source: string): Promise<void>;
  /** Returns the number of changed rows. */
  runStatement(source: string, params?: SqlValue[]): Promise<number>;
  getRows<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
  getRow<Row>(source: string, params?: SqlValue[]): Promise<Row | null>;
  /**
   * Parses the only cell of the result as JSON. With `json_group_array`, thousands of rows cross
   * the native boundary as one string.
   */
  getJson<Value>(source: string, params?: SqlValue[]): Promise<Value>;
};

export function createSqlExecutor(connection: SqlConnection): SqlExecutor {
  function getRows<Row>(source: string, params: SqlValue[] = []): Promise<Row[]> {
    return connection.getAllAsync<Row>(source, params.map(toSqlValue));
  }

  return {
    getRows,
    runScript: (source) => connection.execAsync(source),
    async runStatement(source, params = []) {
      const { changes } = await connection.runAsync(source, params.map(toSqlValue));
      return changes;
    },
    async getRow<Row>(source: string, params?: SqlValue[]) {
      const [row] = await getRows<Row>(source, params);
      return row ?? null;
    },
    async getJson<Value>(source: string, params?: SqlValue[]) {
      const [row] = await getRows<Record<string, string>>(source, params);
      return JSON.parse(Object.values(row)[0]) as Value;
    },
  };
}

export function toSqlValue(value: SqlValue | boolean): SqlValue {
  if (typeof value === 'string') return sanitizeText(value);
  return typeof value === 'boolean' ? Number(value) : value;
}
