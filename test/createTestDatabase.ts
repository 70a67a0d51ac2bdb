import { randomUUID } from 'node:crypto';

import { initializeDatabase } from '../db/initializeDatabase';
import { restoreSnapshot } from '../db/snapshotRepository';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import type { Snapshot } from '../domain/types';
import { buildSnapshot } from './builders';

/** Creates a migrated SQLite database, in memory by default, that holds `data`. */
export async function createTestDatabase(
  data: Partial<Snapshot> = {},
  connection = openNodeConnection(),
) {
  return restoreSnapshot(await initializeDatabase(connection, randomUUID), buildSnapshot(data));
}
