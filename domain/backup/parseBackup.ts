import { SCHEMA_VERSION } from '../../constants/limits';
import type { Snapshot, Timestamp } from '../types';
import { DamagedBackupError, NewerBackupError, UnrecognizedBackupError } from './errors';
import { parseJson } from './parseJson';
import { parseSnapshot } from './parseSnapshot';
import { isIntegerBetween, isJsonObject, isTimestamp, type JsonObject } from './predicates';
import { validateRelations } from './validateRelations';

export type Backup = { exportedAt: Timestamp; snapshot: Snapshot };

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

/** Other formats also have a `schemaVersion`, so that key alone does not identify a backup. */
function isBackupObject(value: unknown): value is JsonObject & { schemaVersion: number } {
  return isJsonObject(value) && isVersion(value.schemaVersion) && 'people' in value;
}
