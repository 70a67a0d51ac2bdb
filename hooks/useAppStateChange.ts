import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onEnter` each time the app enters `status`. */
export function useAppStateChange(status: AppStateStatus, onEnter: () => void): void {
  const handleChange = useEffectEvent((nextStatus: AppStateStatus) => {
    if (nextStatus === status) onEnter();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (next) => handleChange(next));
    return () => subscription.remove();
  }, []);
}
