import { useEffect, useState } from 'react';

import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';

/** Returns whether the phone has a passcode. It updates when the app returns to the foreground. */
export function useHasPasscode(): boolean {
  const { deviceAuthenticator } = useServices();
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    deviceAuthenticator.hasPasscode().then(setHasPasscode);
  }, [deviceAuthenticator]);
  useAppStateChange('active', () => deviceAuthenticator.hasPasscode().then(setHasPasscode));

  return hasPasscode;
}
