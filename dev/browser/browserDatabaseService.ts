import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { setDeviceValue } from '../../db/deviceValueRepository';
import { initializeDatabase } from '../../db/initializeDatabase';
import { restoreSnapshot } from '../../db/snapshotRepository';
import type { SqlConnection } from '../../db/sqlConnection';
import { toLocalDate } from '../../domain/dates';
import type { DatabaseService } from '../../services/databaseService';
import type { Scenario } from '../scenarios/scenario';

const STORAGE_KEY = 'kithmap.databaseNames';

/** expo-sqlite holds six files in a browser, including its journal and temporary files. */
const MAX_DATABASE_COUNT = 4;

/** In a private browser profile each file access is a synchronous IPC call, so these minimize them. */
const BROWSER_PRAGMAS = `
  PRAGMA page_size = 65536;
  PRAGMA synchronous = OFF;
`;

/**
 * Opens the scenario's own expo-sqlite database and seeds it on first use. Beyond
 * `MAX_DATABASE_COUNT` scenarios, the least recently used database is deleted.
 */
export function createBrowserDatabaseService(name: string, scenario: Scenario): DatabaseService {
  return {
    async openConnection() {
      const seededNames: string[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
      const recentNames = [...new Set([name, ...seededNames])];
      for (const evictedName of recentNames.splice(MAX_DATABASE_COUNT)) {
        await deleteDatabaseAsync(evictedName);
      }

      const connection = await openDatabaseAsync(name, { useNewConnection: true });
      await connection.execAsync(BROWSER_PRAGMAS);
      if (!seededNames.includes(name)) await seedDatabase(connection, scenario);
      localStorage.setItem(STORAGE_KEY, JSON.stringify(recentNames));
      return connection;
    },
    // expo-sqlite cannot rename a database in a browser, so the preview overwrites it.
    async replaceDamagedDatabase(populate) {
      const connection = await openDatabaseAsync(name, { useNewConnection: true });
      await populate(connection).finally(() => connection.closeAsync());
    },
  };
}

async function seedDatabase(connection: SqlConnection, scenario: Scenario): Promise<void> {
  let database = await initializeDatabase(connection, randomUUID);
  if (scenario.createSnapshot) {
    database = await restoreSnapshot(database, scenario.createSnapshot(toLocalDate(new Date())));
  }
  for (const [key, value] of Object.entries(scenario.deviceValues ?? {})) {
    await setDeviceValue(database, key, value);
  }
}
