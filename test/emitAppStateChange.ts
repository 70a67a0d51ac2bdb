import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the current listeners of React Native's `AppState` mock. */
export function emitAppStateChange(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(status)));
}
