import { EXPORT_STATUS } from '../domain/backup/exportStatus';
import { APP_LOCK_ENABLED } from '../domain/deviceValues';
import { createTestDatabase } from '../test/createTestDatabase';
import { recordExport } from './backup';
import { saveDeviceValue, selectDeviceValue } from './deviceValues';
import { loadStore, type AppStore } from './loadStore';
import { settingsApi } from './settingsApi';

const JANUARY_1 = '2027-01-01T00:00:00.000Z';

beforeEach(() => jest.setSystemTime(new Date(JANUARY_1)));

function saveOverdueDays(store: AppStore, overdueDays: number) {
  return store.dispatch(settingsApi.endpoints.updateSettings.initiate({ overdueDays }));
}

function getFirstChangeTime(store: AppStore) {
  return selectDeviceValue(store.getState(), EXPORT_STATUS).firstUnexportedChangeAt;
}

it('keeps the time of the first of several changes', async () => {
  const store = await loadStore(await createTestDatabase());
  await saveOverdueDays(store, 10);

  jest.setSystemTime(new Date('2027-01-20'));
  await saveOverdueDays(store, 20);

  expect(getFirstChangeTime(store)).toBe(JANUARY_1);
});

it('remembers an unexported change after a relaunch', async () => {
  const database = await createTestDatabase();

  await saveOverdueDays(await loadStore(database), 10);

  expect(getFirstChangeTime(await loadStore(database))).toBe(JANUARY_1);
});

it('does not count a failed write as a change', async () => {
  const store = await loadStore(await createTestDatabase());

  await saveOverdueDays(store, 0);

  expect(getFirstChangeTime(store)).toBeNull();
});

it('does not count a device value as a change', async () => {
  const store = await loadStore(await createTestDatabase());

  await store.dispatch(saveDeviceValue(APP_LOCK_ENABLED, true));

  expect(getFirstChangeTime(store)).toBeNull();
});

it('has no unexported change after an export', async () => {
  const store = await loadStore(await createTestDatabase());
  await saveOverdueDays(store, 10);

  await store.dispatch(recordExport());

  expect(getFirstChangeTime(store)).toBeNull();
});
