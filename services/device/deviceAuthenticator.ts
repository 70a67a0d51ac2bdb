import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationResult, DeviceAuthenticator } from '../deviceAuthenticator';
import { runExternalActivity } from '../externalActivity';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

async function hasPasscode(): Promise<boolean> {
  // `isEnrolledAsync` considers only biometrics.
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  try {
    const result = await runExternalActivity(() =>
      authenticateAsync({ promptMessage, requireConfirmation: false }),
    );
    if (result.success) return 'authenticated';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    // "not_enrolled" means no passcode on Android but no biometrics on iOS, so ask directly.
    return (await hasPasscode()) ? 'failed' : 'noPasscode';
  } catch {
    return 'failed';
  }
}

function setIosBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

async function setAndroidSecureFlag(isEnabled: boolean): Promise<void> {
  try {
    await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  } catch {
    // Both reject once the activity is destroyed. The next activity mounts the app and calls again.
  }
}

export const deviceAuthenticator: DeviceAuthenticator = {
  hasPasscode,
  authenticate,
  setAppSwitcherProtection: (isEnabled) =>
    Platform.OS === 'ios' ? setIosBlur(isEnabled) : setAndroidSecureFlag(isEnabled),
};
