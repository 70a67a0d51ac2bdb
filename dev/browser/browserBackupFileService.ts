import type { BackupFileService } from '../../services/backupFileService';

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Shares by downloading, and picks with the file chooser. Neither leaves a cached copy. */
export const browserBackupFileService: BackupFileService = {
  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async pickFile() {
    const file = await openFileChooser();
    if (file === null) return null;
    return { byteCount: file.size, readText: () => file.text(), deleteCopy: () => undefined };
  },
  deleteCachedFiles: async () => undefined,
};
