import type { AuthenticationResult, DeviceAuthenticator } from '../../services/deviceAuthenticator';

export type FakeDeviceAuthenticator = DeviceAuthenticator & {
  isPasscodeSet: boolean;
  /** The results of the next prompts. Once it is empty, every prompt succeeds. */
  queuedResults: AuthenticationResult[];
  promptMessages: string[];
  isAppSwitcherProtected: boolean;
};

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const fake: FakeDeviceAuthenticator = {
    isPasscodeSet: true,
    queuedResults: [],
    promptMessages: [],
    isAppSwitcherProtected: false,

    hasPasscode: async () => fake.isPasscodeSet,
    async authenticate(promptMessage) {
      if (!fake.isPasscodeSet) return 'noPasscode';
      fake.promptMessages.push(promptMessage);
      return fake.queuedResults.shift() ?? 'authenticated';
    },
    async setAppSwitcherProtection(isEnabled) {
      fake.isAppSwitcherProtected = isEnabled;
    },
  };
  return fake;
}
