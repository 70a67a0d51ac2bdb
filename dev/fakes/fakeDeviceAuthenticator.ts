import type { DeviceAuthenticator } from '../../services/deviceAuthenticator';

export type FakeDeviceAuthenticator = DeviceAuthenticator;

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  return {};
}
