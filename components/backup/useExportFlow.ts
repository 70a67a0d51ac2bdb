import { useState } from 'react';

import { exceedsSizeLimit, type BackupFile } from '../../domain/backup/serializeBackup';
import { useServices } from '../../hooks/useServices';
import { createBackupFile, recordExport } from '../../store/backup';
import { useAppDispatch } from '../../store/hooks';
import { useToast } from '../ui/ToastHost';

type ExportState =
  | { step: 'idle' | 'preparing' | 'confirming' | 'saved' | 'failed' }
  | { step: 'oversized' | 'choosingDestination'; file: BackupFile };

export type ExportFlow = {
  state: ExportState;
  startExport(): Promise<void>;
  /** Continues after the warning about an oversized `file`. */
  acceptOversizedFile(file: BackupFile): Promise<void>;
  shareFile(file: BackupFile): Promise<void>;
  saveFileToDirectory(file: BackupFile): Promise<void>;
  confirmExport(): Promise<void>;
  cancelExport(): void;
};

/** Drives an export. Render `ExportDialogs` with the result. */
export function useExportFlow(): ExportFlow {
  const { backupFileService } = useServices();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [state, setState] = useState<ExportState>({ step: 'idle' });

  async function prepareFile(): Promise<void> {
    setState({ step: 'preparing' });
    const file = await dispatch(createBackupFile());
    if (exceedsSizeLimit(file)) setState({ step: 'oversized', file });
    else await deliverFile(file);
  }

  async function deliverFile(file: BackupFile): Promise<void> {
    if (backupFileService.saveFileToDirectory) setState({ step: 'choosingDestination', file });
    else await shareFile(file);
  }

  async function shareFile(file: BackupFile): Promise<void> {
    await backupFileService.shareFile(file);
    setState({ step: 'confirming' });
  }

  async function saveFileToDirectory(file: BackupFile): Promise<void> {
    const isSaved = await backupFileService.saveFileToDirectory?.(file);
    if (!isSaved) return;
    await confirmExport();
    showToast('Backup saved');
  }

  async function confirmExport(): Promise<void> {
    await dispatch(recordExport());
    setState({ step: 'saved' });
  }

  function handleFailure(): void {
    setState({ step: 'failed' });
  }

  return {
    state,
    startExport: () => prepareFile().catch(handleFailure),
    acceptOversizedFile: (file) => deliverFile(file).catch(handleFailure),
    shareFile: (file) => shareFile(file).catch(handleFailure),
    saveFileToDirectory: (file) => saveFileToDirectory(file).catch(handleFailure),
    confirmExport,
    cancelExport: () => setState({ step: 'idle' }),
  };
}
