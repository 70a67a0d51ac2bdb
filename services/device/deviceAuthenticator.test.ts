import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { isExternalActivityRunning } from '../externalActivity';
import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('prompts with the passcode fallback left on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await expect(deviceAuthenticator.authenticate('Unlock')).resolves.toBe('authenticated');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    requireConfirmation: false,
  });
});

it('runs the prompt as an external activity', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  const result = deviceAuthenticator.authenticate('Unlock');
  expect(isExternalActivityRunning()).toBe(true);

  await result;
  expect(isExternalActivityRunning()).toBe(false);
});

it.each([
  ['user_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['system_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['lockout', SecurityLevel.BIOMETRIC_STRONG, 'failed'],
  ['not_enrolled', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.NONE, 'noPasscode'],
  ['passcode_not_set', SecurityLevel.NONE, 'noPasscode'],
] as const)('maps error %s at security level %i to %s', async (error, level, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  await expect(deviceAuthenticator.authenticate('Unlock')).resolves.toBe(expectedResult);
});

it('reports a rejected prompt as failed', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('No current activity'));

  await expect(deviceAuthenticator.authenticate('Unlock')).resolves.toBe('failed');
});

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync', [1]],
  ['ios', false, 'disableAppSwitcherProtectionAsync', []],
  ['android', true, 'preventScreenCaptureAsync', []],
  ['android', false, 'allowScreenCaptureAsync', []],
] as const)(
  'on %s, sets app switcher protection to %s with %s',
  async (platform, isEnabled, functionName, expectedArguments) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await deviceAuthenticator.setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[functionName]).toHaveBeenCalledWith(...expectedArguments);
  },
);
