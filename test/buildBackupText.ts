import { buildFullSnapshot } from './buildFullSnapshot';

/** Builds the text of a backup of `buildFullSnapshot()`. `overrides` replace top-level keys. */
export function buildBackupText(overrides: Record<string, unknown> = {}) {
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: '2026-12-30T11:00:00.000Z',
    ...buildFullSnapshot(),
    ...overrides,
  });
}
