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

/** expo-sqlite exposes SQLite's result code only through the error message. */
export function translateSqliteError(error: unknown): unknown {
  if (error instanceof Error && error.message.includes('database or disk is full')) {
    return new DiskFullError('SQLite returned SQLITE_FULL', { cause: error });
  }
  return error;
}
