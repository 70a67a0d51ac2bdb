import { string } from 'yup';

import { MAX_OVERDUE_DAYS, MIN_OVERDUE_DAYS } from '../constants/limits';
import { toAsciiDigits } from './toAsciiDigits';

/** Validates the typed text of an overdue threshold. */
export const overdueDaysSchema = string()
  .ensure()
  .trim()
  .transform(toAsciiDigits)
  .test(
    'overdueDays',
    `Enter a number of days from ${MIN_OVERDUE_DAYS} to ${MAX_OVERDUE_DAYS}.`,
    (text) =>
      /^\d+$/.test(text) && Number(text) >= MIN_OVERDUE_DAYS && Number(text) <= MAX_OVERDUE_DAYS,
  );

/** `text` must satisfy `overdueDaysSchema`. */
export function parseOverdueDays(text: string): number {
  return Number(overdueDaysSchema.cast(text));
}
