/** "noPasscode" means that the phone has no passcode, and so no biometrics either. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

/** Only someone who knows the passcode can remove it, and no prompt can succeed afterwards. */
export function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'authenticated' || result === 'noPasscode';
}

export type DeviceAuthenticator = {
  hasPasscode(): Promise<boolean>;
  /** Prompts for Face ID, a fingerprint or the device passcode. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
};
