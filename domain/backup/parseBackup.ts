import { SCHEMA_VERSION } from '../../constants/limits';
import type { Snapshot, Timestamp } from '../types';
import { COLUMN_RULES } from './columnRules';
import {
  DamagedBackupError,
  NewerBackupError,
  TruncatedBackupError,
  UnrecognizedBackupError,
} from './errors';
import { parseSnapshot } from './parseSnapshot';
import { isIntegerBetween, isJsonObject, isTimestamp, type JsonObject } from './predicates';
import { validateRelations } from './validateRelations';

export type Backup = { exportedAt: Timestamp; snapshot: Snapshot };

const TOP_LEVEL_KEYS = ['schemaVersion', 'exportedAt', ...Object.keys(COLUMN_RULES)];

const isVersion = isIntegerBetween(1, Infinity);

/** Returns data that satisfies every constraint of the schema, or throws an error of errors.ts. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte order mark.
  const backup = parseJson(text.trim());
  if (!isBackupObject(backup)) {
    throw new UnrecognizedBackupError('text is not an object with schemaVersion and people');
  }
  const { schemaVersion, exportedAt } = backup;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerBackupError(`schemaVersion ${schemaVersion} exceeds ${SCHEMA_VERSION}`);
  }
  if (!isTimestamp(exportedAt)) {
    throw new DamagedBackupError('exportedAt is not a timestamp', { section: 'exportedAt' });
  }

  const snapshot = parseSnapshot(backup);
  validateRelations(snapshot);
  return { exportedAt, snapshot };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is not kept as the cause, because its message can quote the user's data.
    throw isBackupPrefix(text)
      ? new TruncatedBackupError(`text of length ${text.length} is incomplete JSON`)
      : new UnrecognizedBackupError('text is not JSON');
  }
}

function isBackupPrefix(text: string): boolean {
  if (text === '') return true;
  return text.startsWith('{') && TOP_LEVEL_KEYS.some((key) => text.includes(`"${key}"`));
}

/** Other formats also have a `schemaVersion`, so that key alone does not identify a backup. */
function isBackupObject(value: unknown): value is JsonObject & { schemaVersion: number } {
  return isJsonObject(value) && isVersion(value.schemaVersion) && 'people' in value;
}
