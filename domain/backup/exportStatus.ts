import { countDaysSinceTimestamp } from '../dates';
import type { DeviceValueDefinition } from '../deviceValues';
import type { LocalDate, Timestamp } from '../types';

export type ExportStatus = {
  /** When the user last confirmed that an export was saved. */
  lastExportedAt: Timestamp | null;
  /** When the oldest change that no export holds was made. */
  firstUnexportedChangeAt: Timestamp | null;
};

export const EXPORT_STATUS: DeviceValueDefinition<ExportStatus> = {
  key: 'exportStatus',
  defaultValue: { lastExportedAt: null, firstUnexportedChangeAt: null },
};

const EXPORT_OVERDUE_DAYS = 30;

export function isExportOverdue(status: ExportStatus, today: LocalDate): boolean {
  if (status.firstUnexportedChangeAt === null) return false;
  return countDaysSinceTimestamp(status.firstUnexportedChangeAt, today) >= EXPORT_OVERDUE_DAYS;
}
