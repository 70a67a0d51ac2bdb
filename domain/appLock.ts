export const BACKGROUND_TIMEOUT_MS = 60_000;
/** Applies instead when the app was left for a system picker, share sheet or prompt. */
export const EXTERNAL_ACTIVITY_TIMEOUT_MS = 5 * 60_000;

/** The wall clock can be set back, and the monotonic clock stops while the phone sleeps. */
export type ClockReading = { wallMs: number; monotonicMs: number };

type BackgroundPeriod = { start: ClockReading; timeoutMs: number };

export type AppLockState = {
  isLocked: boolean;
  /** Null in the foreground. */
  backgroundPeriod: BackgroundPeriod | null;
};

export type AppLockEvent =
  | { type: 'enteredBackground'; time: ClockReading; timeoutMs: number }
  | { type: 'enteredForeground'; time: ClockReading }
  | { type: 'authenticated' };

function hasTimedOut({ start, timeoutMs }: BackgroundPeriod, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
}

export function reduceAppLock(state: AppLockState, event: AppLockEvent): AppLockState {
  const { isLocked, backgroundPeriod } = state;
  switch (event.type) {
    case 'enteredBackground':
      if (backgroundPeriod !== null) return state;
      return { isLocked, backgroundPeriod: { start: event.time, timeoutMs: event.timeoutMs } };
    case 'enteredForeground':
      if (backgroundPeriod === null) return state;
      return {
        isLocked: isLocked || hasTimedOut(backgroundPeriod, event.time),
        backgroundPeriod: null,
      };
    case 'authenticated':
      return { isLocked: false, backgroundPeriod };
  }
}
