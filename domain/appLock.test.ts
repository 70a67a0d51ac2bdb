import { reduceAppLock, type AppLockEvent, type AppLockState } from './appLock';

const UNLOCKED: AppLockState = { isLocked: false, backgroundPeriod: null };
const LOCKED: AppLockState = { isLocked: true, backgroundPeriod: null };

function buildBackgroundEvent(timeMs: number): AppLockEvent {
  return {
    type: 'enteredBackground',
    time: { wallMs: timeMs, monotonicMs: timeMs },
    timeoutMs: 60_000,
  };
}

function buildForegroundEvent(wallMs: number, monotonicMs = wallMs): AppLockEvent {
  return { type: 'enteredForeground', time: { wallMs, monotonicMs } };
}

it('stays unlocked until the timeout', () => {
  const events = [buildBackgroundEvent(0), buildForegroundEvent(59_999)];

  expect(events.reduce(reduceAppLock, UNLOCKED)).toEqual(UNLOCKED);
});

it.each([
  ['at the timeout', 60_000, 60_000],
  ['when the monotonic clock stopped during sleep', 3_600_000, 2_000],
  ['when the wall clock was set back to within the timeout', 10_000, 3_600_000],
  ['when the wall clock was set back to before the start', -1, 2_000],
])('locks %s', (_title, wallMs, monotonicMs) => {
  const events = [buildBackgroundEvent(0), buildForegroundEvent(wallMs, monotonicMs)];

  expect(events.reduce(reduceAppLock, UNLOCKED)).toEqual(LOCKED);
});

it('does not restart the timeout on a repeated background event', () => {
  const events = [
    buildBackgroundEvent(0),
    buildBackgroundEvent(50_000),
    buildForegroundEvent(70_000),
  ];

  expect(events.reduce(reduceAppLock, UNLOCKED)).toEqual(LOCKED);
});

it('does not unlock on a return within the timeout', () => {
  const events = [buildBackgroundEvent(0), buildForegroundEvent(1_000)];

  expect(events.reduce(reduceAppLock, LOCKED)).toEqual(LOCKED);
});

it('applies the timeout to an authentication that completed in the background', () => {
  const events: AppLockEvent[] = [
    buildBackgroundEvent(0),
    { type: 'authenticated' },
    buildForegroundEvent(60_000),
  ];

  expect(events.reduce(reduceAppLock, LOCKED)).toEqual(LOCKED);
});
