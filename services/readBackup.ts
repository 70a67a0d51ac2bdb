import { MAX_BACKUP_BYTES } from '../constants/limits';
import { OversizedBackupError } from '../domain/backup/errors';
import { parseBackup, type Backup } from '../domain/backup/parseBackup';
import type { PickedFile } from './backupFileService';

/** Reads and validates `file`, then deletes the app's copy. An oversized file is not read. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  try {
    if (file.byteCount > MAX_BACKUP_BYTES) {
      throw new OversizedBackupError(`byteCount ${file.byteCount} exceeds ${MAX_BACKUP_BYTES}`);
    }
    return parseBackup(await file.readText());
  } finally {
    file.deleteCopy();
  }
}
