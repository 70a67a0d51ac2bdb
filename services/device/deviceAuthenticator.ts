import type { DeviceAuthenticator } from '../deviceAuthenticator';

export const deviceAuthenticator: DeviceAuthenticator = {};
