import type { BackupFile } from '../../domain/backup/serializeBackup';
import type { BackupFileService } from '../../services/backupFileService';

export type FakeBackupFileService = BackupFileService & {
  /** The files that were shared since the cache was last cleared. */
  sharedFiles: BackupFile[];
  /** The content of the file that the user picks, or null if they cancel. */
  pickedText: string | null;
};

export function createFakeBackupFileService(): FakeBackupFileService {
  const fake: FakeBackupFileService = {
    sharedFiles: [],
    pickedText: null,
    async shareFile(file) {
      fake.sharedFiles.push(file);
    },
    async pickFile() {
      const text = fake.pickedText;
      if (text === null) return null;
      const byteCount = new TextEncoder().encode(text).byteLength;
      return { byteCount, readText: async () => text, deleteCopy: () => undefined };
    },
    async deleteCachedFiles() {
      fake.sharedFiles = [];
    },
  };
  return fake;
}
