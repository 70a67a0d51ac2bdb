import { setDeviceValue } from '../db/deviceValueRepository';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import { APP_LOCK_ENABLED } from '../domain/deviceValues';
import { createTestDatabase } from './createTestDatabase';
import { emitAppStateChange } from './emitAppStateChange';

export async function createConnectionWithAppLock() {
  const connection = openNodeConnection();
  await setDeviceValue(await createTestDatabase({}, connection), APP_LOCK_ENABLED.key, true);
  return connection;
}

/** Moves the app to the background and back, `durationMs` later on the wall clock. */
export async function simulateBackgroundPeriod(durationMs: number) {
  await emitAppStateChange('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppStateChange('active');
}
