import type { SqlConnection } from '../db/sqlConnection';

export type DatabaseService = {
  openConnection(): Promise<SqlConnection>;
};
