import { lightFormat } from 'date-fns/lightFormat';

import type { TimeOfDay } from './types';

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/** Returns a `Date` at `time`, on a day when no time zone changed its offset. */
export function createDateAtTime(time: TimeOfDay): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(2024, 0, 10, hour, minute);
}

/** Formats `time` in the device's locale, as in "9:00 AM" or "9:00". */
export function formatTimeOfDay(time: TimeOfDay): string {
  return createDateAtTime(time).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
