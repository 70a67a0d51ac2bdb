import { isLocalDate } from '../dates';
import { countCodePoints, sanitizeText } from '../text';

export type Predicate = (value: unknown) => boolean;
export type JsonObject = Record<string, unknown>;

// ASCII only, so that ids are safe in a route and sort the same in JavaScript and SQLite.
const ID = /^[\w-]{1,100}$/;
const TIMESTAMP = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|\+00:00)$/;

/** Far beyond any layout or drag, and small enough that squared distances stay finite. */
const MAX_COORDINATE = 1e9;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isText(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

/** Ids become object keys, so the names that every object inherits are not valid. */
export function isId(value: unknown): boolean {
  return isText(value) && ID.test(value) && !(value in Object.prototype);
}

export function isDate(value: unknown): value is string {
  return isText(value) && isLocalDate(value);
}

export function isTimestamp(value: unknown): value is string {
  return isText(value) && TIMESTAMP.test(value) && isLocalDate(value.slice(0, 10));
}

export function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= MAX_COORDINATE;
}

export function matchesPattern(pattern: RegExp): Predicate {
  return (value) => isText(value) && pattern.test(value);
}

export function isOneOf(allowedValues: readonly unknown[]): Predicate {
  return (value) => allowedValues.includes(value);
}

export function isIntegerBetween(minimum: number, maximum: number): Predicate {
  return (value) => Number.isInteger(value) && Number(value) >= minimum && Number(value) <= maximum;
}

export function isTextUpTo(maxLength: number): Predicate {
  return (value) =>
    isText(value) && (value.length <= maxLength || countCodePoints(value) <= maxLength);
}

export function isNameUpTo(maxLength: number): Predicate {
  const isWithinLimit = isTextUpTo(maxLength);
  return (value) => isWithinLimit(value) && sanitizeText(String(value)).trim() !== '';
}
