import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFile } from '../../domain/backup/serializeBackup';
import type { BackupFileService, PickedFile } from '../backupFileService';
import { runExternalActivity } from '../externalActivity';

const MIME_TYPE = 'application/json';
const EXPORT_DIRECTORY_NAME = 'Exports';
/** The cache directory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Keeps the cached file, because on Android the receiving app may read it later. */
async function shareFile({ name, text }: BackupFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await runExternalActivity(() =>
    shareAsync(file.uri, {
      mimeType: MIME_TYPE,
      UTI: 'public.json',
      dialogTitle: 'Save your backup',
    }),
  );
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await runExternalActivity(() => Directory.pickDirectoryAsync());
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function saveFileToDirectory({ name, text }: BackupFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) return false;
  const file = directory.createFile(name, MIME_TYPE);
  try {
    file.write(text);
  } catch (error) {
    // A partial file would pass for a backup.
    file.delete();
    throw error;
  }
  return true;
}

async function pickFile(): Promise<PickedFile | null> {
  // A JSON filter would disable backups that a mail or cloud app stored under another type.
  const result = await runExternalActivity(() =>
    getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
  );
  if (result.canceled) return null;
  // The picker's own `size` can be absent on Android.
  const file = new File(result.assets[0].uri);
  return { byteCount: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
}

/** iOS first copies a picked file to `tmp/<bundle id>-Inbox`, and the picker leaves that copy. */
function deleteIosInbox(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  for (const entry of temporaryDirectory.list()) {
    if (entry.name.endsWith('-Inbox')) entry.delete();
  }
}

async function deleteCachedFiles(): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
  if (Platform.OS === 'ios') deleteIosInbox();
}

export const backupFileService: BackupFileService = {
  shareFile,
  saveFileToDirectory: Platform.OS === 'android' ? saveFileToDirectory : undefined,
  pickFile,
  deleteCachedFiles,
};
