import { MAX_BACKUP_BYTES, SCHEMA_VERSION } from '../../constants/limits';
import { toLocalDate } from '../dates';
import type { Snapshot } from '../types';

export type BackupFile = { name: string; text: string };

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function serializeBackup(snapshot: Snapshot, exportedAt: Date): BackupFile {
  return {
    name: `kithmap-backup-${toLocalDate(exportedAt)}.json`,
    text: JSON.stringify({ schemaVersion: SCHEMA_VERSION, exportedAt, ...snapshot }),
  };
}

/** Returns whether a restore would refuse `file` for its size. */
export function exceedsSizeLimit(file: BackupFile): boolean {
  // Encoding copies the text, so it is skipped where the length settles the question.
  if (file.text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) return false;
  return new TextEncoder().encode(file.text).byteLength > MAX_BACKUP_BYTES;
}
