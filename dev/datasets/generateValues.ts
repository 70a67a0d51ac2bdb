import { addDays } from '../../domain/dates';
import type { Random } from '../../domain/random';
import type { LocalDate, Timestamp } from '../../domain/types';

/** Returns an integer from `min` to `max`, both included. */
export function generateInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

/** Favors low indexes: half of all picks fall in the first quarter of `items`. */
export function pickSkewedItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() ** 2 * items.length)];
}

function generateHex(random: Random, digitCount: number): string {
  return Math.floor(random() * 16 ** digitCount)
    .toString(16)
    .padStart(digitCount, '0');
}

export function generateUuid(random: Random): string {
  return [
    generateHex(random, 4) + generateHex(random, 4),
    generateHex(random, 4),
    `4${generateHex(random, 3)}`,
    `a${generateHex(random, 3)}`,
    generateHex(random, 6) + generateHex(random, 6),
  ].join('-');
}

/** Returns an instant within the two years before `today`. */
export function generatePastTimestamp(random: Random, today: LocalDate): Timestamp {
  return `${addDays(today, -generateInteger(random, 2, 730))}T12:00:00.000Z`;
}
