/** A write was issued through a `Database` whose data a restore has since replaced. */
export class StaleWriteError extends Error {
  override name = 'StaleWriteError';
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

export class RowNotFoundError extends Error {
  override name = 'RowNotFoundError';
}

/** A group, tag or custom field with the same name key exists. */
export class DuplicateNameError extends Error {
  override name = 'DuplicateNameError';
}

export class UnsupportedVersionError extends Error {
  override name = 'UnsupportedVersionError';
}

export class CorruptDatabaseError extends Error {
  override name = 'CorruptDatabaseError';
}

// In WAL mode a full disk usually fails the COMMIT. SQLite then rolls back by itself, and
// `withTransactionAsync` throws only the error of its own, redundant ROLLBACK.
const DISK_FULL_MESSAGE = /database or disk is full|cannot rollback - no transaction is active/;
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|is not a database/;

/** expo-sqlite exposes SQLite's result code only through the error message. */
export function translateSqliteError(error: unknown): unknown {
  if (DISK_FULL_MESSAGE.test(String(error))) {
    return new DiskFullError('SQLite could not extend the database', { cause: error });
  }
  if (CORRUPTION_MESSAGE.test(String(error))) {
    return new CorruptDatabaseError('SQLite returned SQLITE_CORRUPT or SQLITE_NOTADB', {
      cause: error,
    });
  }
  return error;
}
