import { countDaysSinceTimestamp } from '../dates';
import type { DeviceValueDefinition } from '../deviceValues';
import type { LocalDate, Timestamp } from '../types';

export type ExportStatus = {
  /** When the last confirmed export, or the restored backup, was made. */
  lastExportedAt: Timestamp | null;
  /** When the oldest change that no export holds was made. */
  firstUnexportedChangeAt: Timestamp | null;
};

export const EXPORT_STATUS: DeviceValueDefinition<ExportStatus> = {
  key: 'exportStatus',
  defaultValue: { lastExportedAt: null, firstUnexportedChangeAt: null },
};

const EXPORT_OVERDUE_DAYS = 30;

/** Returns the status of data that equals the backup made at `lastExportedAt`. */
export function createExportedStatus(lastExportedAt: Timestamp): ExportStatus {
  return { lastExportedAt, firstUnexportedChangeAt: null };
}

export function isExportOverdue(status: ExportStatus, today: LocalDate): boolean {
  if (status.firstUnexportedChangeAt === null) return false;
  return countDaysSinceTimestamp(status.firstUnexportedChangeAt, today) >= EXPORT_OVERDUE_DAYS;
}
