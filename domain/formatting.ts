import { format } from 'date-fns/format';

import { countDaysSince, parseLocalDate } from './dates';
import type { LocalDate } from './types';

/** Formats an integer with thousands separators, as in "5,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatPersonCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

export function formatDaysAgo(dayCount: number): string {
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return `${formatCount(dayCount, 'day')} ago`;
}

/** Returns "last met 12 days ago" or "not met yet". */
export function formatLastMet(lastMetDate: LocalDate | null, today: LocalDate): string {
  if (lastMetDate === null) return 'not met yet';
  return `last met ${formatDaysAgo(countDaysSince(lastMetDate, today))}`;
}

/** Returns "Dec 27" for a date within about ten months before `today`, else "Dec 27, 2025". */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isRecent = date <= today && countDaysSince(date, today) <= 300;
  return format(parseLocalDate(date), isRecent ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "December 27, 2026". */
export function formatLongDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMMM d, yyyy');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatTagName(name: string): string {
  return `# ${name}`;
}
