import { act } from '@testing-library/react-native';

/** Advances the fake clock. The default settles queries without reaching an autosave. */
export function advanceClock(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
