/** Declares a JSON value that belongs to one phone: stored in SQLite, left out of backups. */
export type DeviceValueDefinition<Value> = { key: string; defaultValue: Value };

/** Stored device values, by key. */
export type DeviceValues = Record<string, unknown>;

export const APP_LOCK_ENABLED: DeviceValueDefinition<boolean> = {
  key: 'isAppLockEnabled',
  defaultValue: false,
};

/** Set after bulk grouping; the map then offers to recompute its layout. */
export const LAYOUT_PROMPT_PENDING: DeviceValueDefinition<boolean> = {
  key: 'isLayoutPromptPending',
  defaultValue: false,
};
