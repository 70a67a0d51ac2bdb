import { useState } from 'react';

import type { ProgressListener } from '../../db/snapshotRepository';
import type { Backup } from '../../domain/backup/parseBackup';
import type { RowCounts } from '../../domain/backup/rowCounts';
import { useServices } from '../../hooks/useServices';
import { readBackup } from '../../services/readBackup';
import { useToast } from '../ui/ToastHost';

/** The data that a restore replaces. */
export type RestoreTarget = {
  /** Resolves to whether the user may replace the data. Absent behind the app lock. */
  authorizeRestore?(): Promise<boolean>;
  /** Absent if the data is too damaged to count. */
  countRows?(): Promise<RowCounts>;
  replaceData(backup: Backup, onProgress: ProgressListener): Promise<void>;
};

export type PendingRestore = { backup: Backup; currentCounts?: RowCounts };

type RestoreState =
  | { step: 'idle' | 'validating' }
  | { step: 'refused'; error: unknown }
  | { step: 'confirming'; pendingRestore: PendingRestore; writeError?: unknown }
  | { step: 'restoring'; progress: number };

export type RestoreFlow = {
  state: RestoreState;
  startRestore(): Promise<void>;
  confirmRestore(pendingRestore: PendingRestore): Promise<void>;
  cancelRestore(): void;
};

/** Drives a restore. Render `RestoreDialogs` with the result. */
export function useRestoreFlow(target: RestoreTarget): RestoreFlow {
  const { backupFileService, reminderScheduler } = useServices();
  const { showToast } = useToast();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  async function pickBackup(): Promise<void> {
    if (target.authorizeRestore && !(await target.authorizeRestore())) return;
    const file = await backupFileService.pickFile();
    if (file === null) return;
    setState({ step: 'validating' });
    const backup = await readBackup(file);
    const currentCounts = await target.countRows?.();
    setState({ step: 'confirming', pendingRestore: { backup, currentCounts } });
  }

  function handleProgress(progress: number): void {
    setState({ step: 'restoring', progress });
  }

  async function confirmRestore(pendingRestore: PendingRestore): Promise<void> {
    const { backup } = pendingRestore;
    handleProgress(0);
    if (backup.snapshot.settings.reminderOn) {
      // A new phone has no permission yet. Without it the reminder turns off, and Settings says why.
      await reminderScheduler.requestPermission().catch(() => undefined);
    }
    try {
      await target.replaceData(backup, handleProgress);
      setState({ step: 'idle' });
      showToast('Backup restored');
    } catch (writeError) {
      setState({ step: 'confirming', pendingRestore, writeError });
    }
  }

  return {
    state,
    startRestore: () => pickBackup().catch((error) => setState({ step: 'refused', error })),
    confirmRestore,
    cancelRestore: () => setState({ step: 'idle' }),
  };
}
