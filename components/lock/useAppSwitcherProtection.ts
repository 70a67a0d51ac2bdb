import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';

export function useAppSwitcherProtection(isEnabled: boolean): void {
  const { deviceAuthenticator } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    deviceAuthenticator.setAppSwitcherProtection(true);
    return () => {
      deviceAuthenticator.setAppSwitcherProtection(false);
    };
  }, [deviceAuthenticator, isEnabled]);
}
