import { format } from 'date-fns/format';

import { parseLocalDate } from '../dates';
import type { LocalDate } from '../types';

const PATTERNS = {
  day: 'd',
  weekday: 'EEE',
  month: 'MMMM yyyy',
  long: 'EEEE, MMMM d',
  short: 'EEEE, MMM d',
  shortWithYear: 'MMM d, yyyy',
};

export function formatEntryDate(date: LocalDate, style: keyof typeof PATTERNS): string {
  return format(parseLocalDate(date), PATTERNS[style]);
}

/** Returns "Thursday, Jan 7" in the year of `today`, and "Dec 27, 2026" in any other. */
export function formatEntryTitle(date: LocalDate, today: LocalDate): string {
  const isSameYear = date.startsWith(today.slice(0, 'YYYY'.length));
  return formatEntryDate(date, isSameYear ? 'short' : 'shortWithYear');
}
