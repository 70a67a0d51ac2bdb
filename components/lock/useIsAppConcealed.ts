import { createContext } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';

export const AppConcealedContext = createContext<boolean | null>(null);

/** Returns true while the app is locked, or is in the background and may lock on its return. */
export function useIsAppConcealed(): boolean {
  return useRequiredContext(AppConcealedContext, 'AppLockGate');
}
