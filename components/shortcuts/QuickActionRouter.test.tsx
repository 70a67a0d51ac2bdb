import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { QuickActionId } from '../../constants/quickActions';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createConnectionWithAppLock, simulateBackgroundPeriod } from '../../test/appLockHelpers';
import { emitAppStateChange } from '../../test/emitAppStateChange';
import { renderApp } from '../../test/renderApp';

const navigate = jest.spyOn(router, 'navigate');

beforeEach(() => {
  navigate.mockClear();
  jest.setSystemTime(new Date(2027, 2, 10, 12));
});

function launchFromShortcut(actionId: QuickActionId) {
  const fakes = createFakeServices();
  fakes.quickActionService.emit(actionId);
  return renderApp('/', { fakes });
}

it('registers the shortcuts at launch', async () => {
  const { fakes } = await renderApp('/');

  expect(fakes.quickActionService.isRegistered).toBe(true);
});

it.each([
  ['addPerson', '/person/new'],
  ['todayEntry', '/entry/2027-03-10'],
  ['search', '/people?focusSearch=1'],
] as const)('routes a cold start from %s to %s once', async (actionId, expectedPath) => {
  await launchFromShortcut(actionId);

  await simulateBackgroundPeriod(1_000);

  expect(navigate.mock.calls).toEqual([[expectedPath]]);
});

it('opens a cold-start shortcut above the tabs', async () => {
  await launchFromShortcut('todayEntry');

  expect(await screen.findByRole('heading', { name: 'Wednesday, Mar 10' })).toBeVisible();
  expect(router.canGoBack()).toBe(true);
});

it('opens the new day’s entry on a warm start after midnight', async () => {
  const { fakes } = await renderApp('/');
  await emitAppStateChange('background');
  jest.setSystemTime(new Date(2027, 2, 11, 0, 30));

  fakes.quickActionService.emit('todayEntry');
  await emitAppStateChange('active');

  expect(await screen.findByRole('heading', { name: 'Thursday, Mar 11' })).toBeVisible();
});

it('defers a shortcut until the unlock when the warm start relocks the app', async () => {
  const { fakes } = await renderApp('/', { connection: await createConnectionWithAppLock() });
  fakes.deviceAuthenticator.queuedResults.push('cancelled');
  await emitAppStateChange('background');
  jest.setSystemTime(new Date(2027, 2, 10, 13));

  fakes.quickActionService.emit('todayEntry');
  await emitAppStateChange('active');
  expect(navigate).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(navigate.mock.calls).toEqual([['/entry/2027-03-10']]);
});
