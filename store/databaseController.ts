import { randomUUID } from 'expo-crypto';

import type { Database } from '../db/database';
import { CorruptDatabaseError, translateSqliteError } from '../db/errors';
import { assertIntegrity, initializeDatabase } from '../db/initializeDatabase';
import { restoreSnapshot } from '../db/snapshotRepository';
import type { SqlConnection } from '../db/sqlConnection';
import type { Snapshot } from '../domain/types';
import type { DatabaseService } from '../services/databaseService';
import { loadStore, type AppStore } from './loadStore';

export type DatabaseState =
  | { status: 'opening' }
  | { status: 'open'; store: AppStore; generation: number }
  | { status: 'failed'; error: unknown; isCorruptionConfirmed: boolean };

/** Each method reports its outcome as a `DatabaseState`. Only `replaceDamagedData` can reject. */
export type DatabaseController = {
  openDatabase(): Promise<void>;
  /** Like `openDatabase`, but also checks every page of the file. */
  retryOpening(): Promise<void>;
  switchDatabase(database: Database): Promise<void>;
  replaceDamagedData(snapshot: Snapshot, onProgress: (progress: number) => void): Promise<void>;
};

/** Owns the app's one connection and the store over it. */
export function createDatabaseController(
  databaseService: DatabaseService,
  onStateChange: (state: DatabaseState) => void,
): DatabaseController {
  let connection: SqlConnection | null = null;
  let generation = 0;

  async function publishStore(database: Database): Promise<void> {
    const store = await loadStore(database, handleFailure);
    generation += 1;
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
      if (isRetry) await assertIntegrity(database);
      await publishStore(database);
    } catch (error) {
      await handleFailure(error, isRetry);
    }
  }

  return {
    openDatabase: () => openDatabase({ isRetry: false }),
    retryOpening: () => openDatabase({ isRetry: true }),
    switchDatabase: (database) => publishStore(database).catch(handleFailure),
    async replaceDamagedData(snapshot, onProgress) {
      await databaseService.replaceDamagedDatabase(async (newConnection) =>
        restoreSnapshot(await initializeDatabase(newConnection, randomUUID), snapshot, onProgress),
      );
      await openDatabase({ isRetry: false });
    },
  };
}
