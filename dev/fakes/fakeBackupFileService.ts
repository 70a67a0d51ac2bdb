import type { BackupFileService } from '../../services/backupFileService';

export type FakeBackupFileService = BackupFileService;

export function createFakeBackupFileService(): FakeBackupFileService {
  return {};
}
