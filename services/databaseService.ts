import type { SqlConnection } from '../db/sqlConnection';

export type DatabaseService = {
  openConnection(): Promise<SqlConnection>;
  /**
   * Runs `populate` on a new database, which then replaces the closed, damaged one. The damaged
   * files are kept under another name. If `populate` rejects, they are not touched.
   */
  replaceDamagedDatabase(populate: (connection: SqlConnection) => Promise<unknown>): Promise<void>;
};
