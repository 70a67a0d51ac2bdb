import { randomUUID } from 'expo-crypto';

import type { Database } from '../db/database';
import { getDeviceValues } from '../db/deviceValueRepository';
import { CorruptDatabaseError, translateSqliteError } from '../db/errors';
import { assertIntegrity, initializeDatabase } from '../db/initializeDatabase';
import { restoreSnapshot, type ProgressListener } from '../db/snapshotRepository';
import type { SqlConnection } from '../db/sqlConnection';
import { createExportedStatus, EXPORT_STATUS } from '../domain/backup/exportStatus';
import type { Backup } from '../domain/backup/parseBackup';
import { APP_LOCK_ENABLED } from '../domain/deviceValues';
import type { DatabaseService } from '../services/databaseService';
import { loadStore, type AppStore } from './loadStore';

export type DatabaseState =
  | { status: 'opening' }
  | { status: 'open'; store: AppStore; generation: number }
  | { status: 'failed'; error: unknown; isCorruptionConfirmed: boolean };

/** Outcomes are reported as a `DatabaseState`. Only `replaceDamagedData` can reject. */
export type DatabaseController = {
  openDatabase(): Promise<void>;
  /** Like `openDatabase`, but also checks every page of the file. */
  retryOpening(): Promise<void>;
  switchDatabase(database: Database): Promise<void>;
  /** Returns the app lock setting that a retry read from the damaged file, or true if it could not. */
  isDamagedDataLocked(): boolean;
  replaceDamagedData(backup: Backup, onProgress: ProgressListener): Promise<void>;
};

/** Owns the app's one connection and the store over it. */
export function createDatabaseController(
  databaseService: DatabaseService,
  onStateChange: (state: DatabaseState) => void,
): DatabaseController {
  let connection: SqlConnection | null = null;
  let generation = 0;
  let isDamagedDataLocked = true;

  async function publishStore(database: Database): Promise<void> {
    const store = await loadStore(database, handleFailure);
    generation += 1;
    // The user can change the setting from here on, so an earlier reading no longer applies.
    isDamagedDataLocked = true;
    onStateChange({ status: 'open', store, generation });
  }

  async function handleFailure(cause: unknown, isRetry = false): Promise<void> {
    // A failure to close must not hide `cause`.
    await connection?.closeAsync().catch(() => undefined);
    connection = null;
    const error = translateSqliteError(cause);
    const isCorruptionConfirmed = isRetry && error instanceof CorruptDatabaseError;
    onStateChange({ status: 'failed', error, isCorruptionConfirmed });
  }

  async function openDatabase({ isRetry }: { isRetry: boolean }): Promise<void> {
    try {
      connection = await databaseService.openConnection();
      const database = await initializeDatabase(connection, randomUUID);
      if (isRetry) {
        isDamagedDataLocked = (await getDeviceValues(database))[APP_LOCK_ENABLED.key] === true;
        await assertIntegrity(database);
      }
      await publishStore(database);
    } catch (error) {
      await handleFailure(error, isRetry);
    }
  }

  return {
    openDatabase: () => openDatabase({ isRetry: false }),
    retryOpening: () => openDatabase({ isRetry: true }),
    switchDatabase: (database) => publishStore(database).catch(handleFailure),
    isDamagedDataLocked: () => isDamagedDataLocked,
    async replaceDamagedData({ snapshot, exportedAt }, onProgress) {
      const deviceValues = {
        [APP_LOCK_ENABLED.key]: isDamagedDataLocked,
        [EXPORT_STATUS.key]: createExportedStatus(exportedAt),
      };
      await databaseService.replaceDamagedDatabase(async (newConnection) => {
        const database = await initializeDatabase(newConnection, randomUUID);
        await restoreSnapshot(database, snapshot, { deviceValues, onProgress });
      });
      await openDatabase({ isRetry: false });
    },
  };
}
