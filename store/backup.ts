import type { Database } from '../db/database';
import { getRowCounts, getSnapshot, restoreSnapshot } from '../db/snapshotRepository';
import { EXPORT_STATUS } from '../domain/backup/exportStatus';
import type { RowCounts } from '../domain/backup/rowCounts';
import { serializeBackup, type BackupFile } from '../domain/backup/serializeBackup';
import type { Snapshot } from '../domain/types';
import { saveDeviceValue, selectDeviceValue } from './deviceValues';
import type { AppThunk } from './rootReducer';

// These are thunks, not endpoints, so that the cache never holds a copy of all the data.

export function createBackupFile(): AppThunk<Promise<BackupFile>> {
  return async (_dispatch, _getState, { database }) =>
    serializeBackup(await getSnapshot(database), new Date());
}

export function countCurrentRows(): AppThunk<Promise<RowCounts>> {
  return (_dispatch, _getState, { database }) => getRowCounts(database);
}

/** Resolves to the `Database` for the next store. This store rejects every later write. */
export function replaceAllData(
  snapshot: Snapshot,
  onProgress: (progress: number) => void,
): AppThunk<Promise<Database>> {
  return (_dispatch, _getState, { database }) => restoreSnapshot(database, snapshot, onProgress);
}

export function recordExport(): AppThunk<Promise<Error | null>> {
  const lastExportedAt = new Date().toISOString();
  return saveDeviceValue(EXPORT_STATUS, { lastExportedAt, firstUnexportedChangeAt: null });
}

export function recordUnexportedChange(): AppThunk {
  return (dispatch, getState) => {
    const status = selectDeviceValue(getState(), EXPORT_STATUS);
    if (status.firstUnexportedChangeAt !== null) return;
    const firstUnexportedChangeAt = new Date().toISOString();
    dispatch(saveDeviceValue(EXPORT_STATUS, { ...status, firstUnexportedChangeAt }));
  };
}
