import { render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, Text } from 'react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import type { AuthenticationResult } from '../../services/deviceAuthenticator';
import { runExternalActivity } from '../../services/externalActivity';
import { createConnectionWithAppLock, simulateBackgroundPeriod } from '../../test/appLockHelpers';
import { buildSnapshot } from '../../test/builders';
import { createFakeDatabaseService } from '../../test/createFakeDatabaseService';
import { emitAppStateChange } from '../../test/emitAppStateChange';
import { renderApp, renderWithProviders } from '../../test/renderApp';
import { AppProviders } from '../shell/AppProviders';
import { useToast } from '../ui/ToastHost';

const CONTENT = <Text>Private note</Text>;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

describe('at launch', () => {
  async function launchWithPromptResult(result: AuthenticationResult) {
    const fakes = createFakeServices();
    fakes.deviceAuthenticator.queuedResults.push(result);
    const databaseService = createFakeDatabaseService(await createConnectionWithAppLock());
    render(<AppProviders services={{ ...fakes, databaseService }}>{CONTENT}</AppProviders>);
    return fakes.deviceAuthenticator;
  }

  it('mounts no content after a cancelled prompt', async () => {
    await launchWithPromptResult('cancelled');

    await screen.findByRole('button', { name: 'Unlock' });
    expect(screen.queryByText('Private note', INCLUDE_HIDDEN)).toBeNull();
  });

  it('does not prompt again on the return from Android’s passcode screen', async () => {
    const authenticator = await launchWithPromptResult('cancelled');
    await screen.findByRole('button', { name: 'Unlock' });

    await simulateBackgroundPeriod(5_000);

    expect(authenticator.promptMessages).toEqual(['Unlock Kithmap']);
  });

  it('unlocks from the button', async () => {
    await launchWithPromptResult('cancelled');

    await userEvent.press(await screen.findByRole('button', { name: 'Unlock' }));

    expect(await screen.findByText('Private note')).toBeVisible();
  });

  it('reports a failed prompt', async () => {
    await launchWithPromptResult('failed');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t confirm it’s you/);
  });

  it('unlocks when the passcode has been removed', async () => {
    await launchWithPromptResult('noPasscode');

    expect(await screen.findByText('Private note')).toBeVisible();
  });
});

describe('after the first unlock', () => {
  /** The next prompt is cancelled, so that a relock stays visible. */
  async function renderUnlocked(element = CONTENT) {
    const { fakes } = await renderWithProviders(element, {
      connection: await createConnectionWithAppLock(),
    });
    fakes.deviceAuthenticator.queuedResults.push('cancelled');
  }

  it('conceals the content as soon as the app enters the background', async () => {
    await renderUnlocked();

    await emitAppStateChange('background');

    expect(screen.getByText('Private note', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('reveals the content on a return within a minute', async () => {
    await renderUnlocked();

    await simulateBackgroundPeriod(59_000);

    expect(screen.getByText('Private note')).toBeVisible();
  });

  it('keeps the content mounted but concealed after a minute', async () => {
    await renderUnlocked();

    await simulateBackgroundPeriod(60_000);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
    expect(screen.getByText('Private note', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('stays unlocked after two minutes in a system picker', async () => {
    await renderUnlocked();

    await runExternalActivity(() => simulateBackgroundPeriod(120_000));

    expect(screen.getByText('Private note')).toBeVisible();
  });

  it('locks after five minutes in a system picker', async () => {
    await renderUnlocked();

    await runExternalActivity(() => simulateBackgroundPeriod(300_000));

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
  });

  it('dismisses the keyboard when it locks', async () => {
    await renderUnlocked();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await simulateBackgroundPeriod(60_000);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('conceals a toast raised while it is locked', async () => {
    function ForegroundToast() {
      const { showToast } = useToast();
      useAppStateChange('active', () => showToast('Moved Sam'));
      return null;
    }
    await renderUnlocked(<ForegroundToast />);

    await simulateBackgroundPeriod(60_000);

    expect(screen.getByText('Moved Sam', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('leaves the app on Android’s back button while it is locked', async () => {
    await renderUnlocked();
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await simulateBackgroundPeriod(60_000);
    platform.restore();

    const [, handleBackPress] = addBackListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

it('never prompts while the lock is off', async () => {
  const { fakes } = await renderWithProviders(CONTENT);

  await simulateBackgroundPeriod(3_600_000);

  expect(fakes.deviceAuthenticator.promptMessages).toEqual([]);
  expect(screen.getByText('Private note')).toBeVisible();
});

it('keeps the lock on through a restore without prompting again', async () => {
  const { fakes } = await renderApp('/settings', {
    connection: await createConnectionWithAppLock(),
  });
  fakes.backupFileService.pickedText = serializeBackup(buildSnapshot({}), new Date()).text;

  await userEvent.press(await screen.findByRole('button', { name: /Restore backup/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Replace all data' }));

  expect(await screen.findByText(/restored/i)).toBeOnTheScreen();
  expect(fakes.deviceAuthenticator).toMatchObject({
    isAppSwitcherProtected: true,
    promptMessages: ['Unlock Kithmap'],
  });
});
