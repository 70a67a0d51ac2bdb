import { useState, type ReactNode } from 'react';

import { APP_LOCK_ENABLED } from '../../domain/deviceValues';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { ConcealableContent } from './ConcealableContent';
import { LockScreen } from './LockScreen';
import { UnlockPrompt } from './UnlockPrompt';
import { useAppLockState } from './useAppLockState';
import { useAppSwitcherProtection } from './useAppSwitcherProtection';
import { AppConcealedContext } from './useIsAppConcealed';

type Props = { children: ReactNode };

/** Mounts `children` after the first unlock. Later locks only conceal them, so forms keep their text. */
export function AppLockGate({ children }: Props): ReactNode {
  const [isEnabled] = useDeviceValue(APP_LOCK_ENABLED);
  const { isLocked, isInBackground, unlockApp } = useAppLockState(isEnabled);
  const [isContentMounted, setIsContentMounted] = useState(!isLocked);
  useAppSwitcherProtection(isEnabled);

  // Concealing on the way out leaves no frame of content for the return to show.
  const isConcealed = isLocked || isInBackground;

  function handleUnlock(): void {
    unlockApp();
    setIsContentMounted(true);
  }

  return (
    <AppConcealedContext value={isConcealed}>
      <ConcealableContent isConcealed={isConcealed} isFocusBlocked={isLocked}>
        {isContentMounted && children}
      </ConcealableContent>
      {isConcealed && (
        <LockScreen>{isLocked && <UnlockPrompt onUnlock={handleUnlock} />}</LockScreen>
      )}
    </AppConcealedContext>
  );
}
