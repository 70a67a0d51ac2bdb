import { useReducer } from 'react';

import {
  BACKGROUND_TIMEOUT_MS,
  EXTERNAL_ACTIVITY_TIMEOUT_MS,
  reduceAppLock,
  type ClockReading,
} from '../../domain/appLock';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { isExternalActivityRunning } from '../../services/externalActivity';

type AppLockControls = { isLocked: boolean; isInBackground: boolean; unlockApp(): void };

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Locks at launch and after a timeout in the background. Both flags stay false unless `isEnabled`. */
export function useAppLockState(isEnabled: boolean): AppLockControls {
  const [state, dispatch] = useReducer(reduceAppLock, {
    isLocked: isEnabled,
    backgroundPeriod: null,
  });

  // Not "inactive": iOS enters that state for the Face ID prompt itself.
  useAppStateChange('background', () => {
    if (!isEnabled) return;
    const timeoutMs = isExternalActivityRunning()
      ? EXTERNAL_ACTIVITY_TIMEOUT_MS
      : BACKGROUND_TIMEOUT_MS;
    dispatch({ type: 'enteredBackground', time: readClocks(), timeoutMs });
  });
  useAppStateChange('active', () => dispatch({ type: 'enteredForeground', time: readClocks() }));

  return {
    isLocked: state.isLocked,
    isInBackground: state.backgroundPeriod !== null,
    unlockApp: () => dispatch({ type: 'authenticated' }),
  };
}
