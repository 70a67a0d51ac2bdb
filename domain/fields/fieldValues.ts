import { isLocalDate } from '../dates';
import { formatLongDate } from '../formatting';
import { sanitizeText, trimToNull } from '../text';
import type { FieldType } from '../types';
import { parseDecimal } from './parseDecimal';

/** Converts the text of an input to a `FieldValue.value`. Blank text gives a null `value`. */
export function parseFieldValue(
  type: FieldType,
  text: string,
  decimalSeparator: string,
): { value: string | null } | { errorMessage: string } {
  const value = trimToNull(sanitizeText(text));
  if (value === null || type === 'text') return { value };
  if (type === 'number') return parseDecimal(value, decimalSeparator);
  return isLocalDate(value) ? { value } : { errorMessage: 'This isn’t a date. Choose it again.' };
}

/** The inverse of `parseFieldValue`. */
export function toFieldInputText(type: FieldType, value: string, decimalSeparator: string): string {
  return type === 'number' ? value.replace('.', decimalSeparator) : value;
}

/** Formats a `FieldValue.value` for display. */
export function formatFieldValue(type: FieldType, value: string, decimalSeparator: string): string {
  if (type === 'date' && isLocalDate(value)) return formatLongDate(value);
  return toFieldInputText(type, value, decimalSeparator);
}
