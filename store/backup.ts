import type { Database } from '../db/database';
import {
  getRowCounts,
  getSnapshot,
  restoreSnapshot,
  type ProgressListener,
} from '../db/snapshotRepository';
import { createExportedStatus, EXPORT_STATUS } from '../domain/backup/exportStatus';
import type { Backup } from '../domain/backup/parseBackup';
import type { RowCounts } from '../domain/backup/rowCounts';
import { serializeBackup, type BackupFile } from '../domain/backup/serializeBackup';
import { saveDeviceValue, selectDeviceValue } from './deviceValues';
import type { AppThunk } from './rootReducer';

/**
 * Runs `operation` outside the cache, which must never hold a copy of all the data. Like an
 * endpoint, it dispatches its error, so that `loadStore` detects a damaged file.
 */
function createUncachedThunk<Result>(
  operation: (database: Database) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { database }) => {
    try {
      return await operation(database);
    } catch (error) {
      dispatch({ type: 'backup/rejected', payload: error });
      throw error;
    }
  };
}

export function createBackupFile(): AppThunk<Promise<BackupFile>> {
  return createUncachedThunk(async (database) =>
    serializeBackup(await getSnapshot(database), new Date()),
  );
}

export function countCurrentRows(): AppThunk<Promise<RowCounts>> {
  return createUncachedThunk(getRowCounts);
}

/** Resolves to the `Database` for the next store. This store rejects every later write. */
export function replaceAllData(
  { snapshot, exportedAt }: Backup,
  onProgress: ProgressListener,
): AppThunk<Promise<Database>> {
  const deviceValues = { [EXPORT_STATUS.key]: createExportedStatus(exportedAt) };
  return createUncachedThunk((database) =>
    restoreSnapshot(database, snapshot, { deviceValues, onProgress }),
  );
}

export function recordExport(): AppThunk<Promise<Error | null>> {
  return saveDeviceValue(EXPORT_STATUS, createExportedStatus(new Date().toISOString()));
}

export function recordUnexportedChange(): AppThunk {
  return (dispatch, getState) => {
    const status = selectDeviceValue(getState(), EXPORT_STATUS);
    if (status.firstUnexportedChangeAt !== null) return;
    const firstUnexportedChangeAt = new Date().toISOString();
    dispatch(saveDeviceValue(EXPORT_STATUS, { ...status, firstUnexportedChangeAt }));
  };
}
