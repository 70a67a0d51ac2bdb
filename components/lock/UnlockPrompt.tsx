import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { shadows } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { isAccessGranted, type AuthenticationResult } from '../../services/deviceAuthenticator';
import { Button } from '../ui/Button';
import { InlineError } from '../ui/InlineError';

type Props = { onUnlock(): void };

export const AUTHENTICATION_FAILED_MESSAGE = 'Couldn’t confirm it’s you. Try again.';

/** Prompts once when it mounts, and again each time its button is pressed. */
export function UnlockPrompt({ onUnlock }: Props): ReactNode {
  const { deviceAuthenticator } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function handleResult(result: AuthenticationResult): void {
    setHasFailed(result === 'failed');
    if (isAccessGranted(result)) onUnlock();
  }

  function requestUnlock(): Promise<void> {
    return deviceAuthenticator.authenticate('Unlock Kithmap').then(handleResult);
  }

  const handleMount = useEffectEvent(requestUnlock);
  useEffect(() => {
    handleMount();
  }, []);

  // The concealed navigator would otherwise handle the press.
  useBackButton(() => BackHandler.exitApp());

  return (
    <>
      {hasFailed && <InlineError message={AUTHENTICATION_FAILED_MESSAGE} />}
      <Button
        variant="secondary"
        icon="lock-open-outline"
        label="Unlock"
        onPress={requestUnlock}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { boxShadow: shadows.accentGlow },
});
