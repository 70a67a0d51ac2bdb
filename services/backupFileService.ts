import type { BackupFile } from '../domain/backup/serializeBackup';

export type PickedFile = {
  byteCount: number;
  readText(): Promise<string>;
  /** Deletes the app's copy of the file, not the original. */
  deleteCopy(): void;
};

export type BackupFileService = {
  /** Opens the share sheet. Resolves when it closes, whether or not the user saved `file`. */
  shareFile(file: BackupFile): Promise<void>;
  /**
   * Writes `file` to a directory that the user picks; resolves to false if they cancel. Absent
   * where the share sheet can always save a file.
   */
  saveFileToDirectory?(file: BackupFile): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that earlier exports and picks left in the cache. */
  deleteCachedFiles(): Promise<void>;
};
