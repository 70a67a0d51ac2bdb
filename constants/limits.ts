// Lengths count Unicode code points, as SQLite's length() does.
export const MAX_PERSON_NAME_LENGTH = 100;
export const MAX_CONNECTION_LABEL_LENGTH = 60;
/** Applies to the names of groups, tags and custom fields. */
export const MAX_UNIQUE_NAME_LENGTH = 100;

export const MIN_OVERDUE_DAYS = 1;
export const MAX_OVERDUE_DAYS = 365;

export const DEFAULT_CLOSENESS = 3;

export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

/** The version of both the database schema and the backup file format. */
export const SCHEMA_VERSION = 1;
