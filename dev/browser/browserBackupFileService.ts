import type { BackupFileService } from '../../services/backupFileService';

export const browserBackupFileService: BackupFileService = {};
