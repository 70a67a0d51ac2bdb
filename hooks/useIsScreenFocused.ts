import { useSyncExternalStore } from 'react';

import { useScreenFocusStore } from './useScreenFocusStore';

/** Like the router's `useIsFocused`, but also usable outside a navigator, where it is true. */
export function useIsScreenFocused(): boolean {
  const { subscribe, isFocused } = useScreenFocusStore();
  return useSyncExternalStore(subscribe, isFocused);
}
