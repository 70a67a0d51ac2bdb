import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, Timestamp } from './types';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the calendar days from `date` to `today`, or 0 if `date` is later. */
export function countDaysSince(date: LocalDate, today: LocalDate): number {
  // Date-only ISO strings parse as UTC, so daylight saving time cannot skew the difference.
  return countDaysSinceUtcMidnight(Date.parse(date), today);
}

/** Returns the calendar days from the local date of `timestamp` to `today`, or 0 if it is later. */
export function countDaysSinceTimestamp(timestamp: Timestamp, today: LocalDate): number {
  const instant = new Date(timestamp);
  const midnightMs = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return countDaysSinceUtcMidnight(midnightMs, today);
}

function countDaysSinceUtcMidnight(midnightMs: number, today: LocalDate): number {
  return Math.max(0, (Date.parse(today) - midnightMs) / MS_PER_DAY);
}

/** Returns whether `text` is `YYYY-MM-DD` and names a date that exists. */
export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}
