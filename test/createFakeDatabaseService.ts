import type { SqlConnection } from '../db/sqlConnection';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import type { DatabaseService } from '../services/databaseService';

/** Serves `initialConnection` until it is replaced by a new in-memory database. */
export function createFakeDatabaseService(initialConnection: SqlConnection): DatabaseService {
  let connection = initialConnection;
  return {
    openConnection: async () => connection,
    async replaceDamagedDatabase(populate) {
      const newConnection = openNodeConnection();
      await populate(newConnection);
      connection = newConnection;
    },
  };
}
