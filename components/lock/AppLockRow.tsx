import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { APP_LOCK_ENABLED } from '../../domain/deviceValues';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useServices } from '../../hooks/useServices';
import { commitDeviceValue } from '../../store/deviceValues';
import { useAppDispatch } from '../../store/hooks';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { SwitchRow } from '../ui/SwitchRow';
import { PasscodeRequiredDialog } from './PasscodeRequiredDialog';
import { AUTHENTICATION_FAILED_MESSAGE } from './UnlockPrompt';
import { useHasPasscode } from './useHasPasscode';

const ACTIVE_SUBTITLE =
  Platform.OS === 'android'
    ? 'Locks after a minute away and blocks screenshots'
    : 'Locks after a minute away';

export function AppLockRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { deviceAuthenticator } = useServices();
  const hasPasscode = useHasPasscode();
  const [isEnabled] = useDeviceValue(APP_LOCK_ENABLED);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function saveIsEnabled(shouldEnable: boolean): Promise<void> {
    return dispatch(commitDeviceValue(APP_LOCK_ENABLED, shouldEnable)).catch((error: unknown) =>
      setErrorMessage(describeWriteError(error)),
    );
  }

  async function handleChange(shouldEnable: boolean): Promise<void> {
    setErrorMessage(null);
    const result = await deviceAuthenticator.authenticate(
      shouldEnable ? 'Turn on the app lock' : 'Turn off the app lock',
    );
    if (result === 'cancelled') return;
    if (result === 'failed') setErrorMessage(AUTHENTICATION_FAILED_MESSAGE);
    else if (result === 'noPasscode' && shouldEnable) setIsDialogOpen(true);
    else await saveIsEnabled(shouldEnable);
  }

  const enabledSubtitle = hasPasscode ? ACTIVE_SUBTITLE : 'Paused until this phone has a passcode';

  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        title="App lock"
        subtitle={isEnabled ? enabledSubtitle : 'Face, fingerprint or passcode'}
        isOn={isEnabled}
        onChange={handleChange}
      />
      {errorMessage !== null && (
        <View style={styles.error}>
          <InlineError message={errorMessage} />
        </View>
      )}
      {isDialogOpen && <PasscodeRequiredDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.ms },
});
