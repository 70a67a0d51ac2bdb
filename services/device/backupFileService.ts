import type { BackupFileService } from '../backupFileService';

export const backupFileService: BackupFileService = {};
