import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createConnectionWithAppLock } from '../../test/appLockHelpers';
import { renderWithProviders } from '../../test/renderApp';
import { AppLockRow } from './AppLockRow';

async function renderRow({ isEnabled = false, isPasscodeSet = true } = {}) {
  const fakes = createFakeServices();
  fakes.deviceAuthenticator.isPasscodeSet = isPasscodeSet;
  const { connection } = await renderWithProviders(<AppLockRow />, {
    fakes,
    connection: isEnabled ? await createConnectionWithAppLock() : undefined,
  });
  return { connection, authenticator: fakes.deviceAuthenticator };
}

function pressSwitch() {
  return userEvent.press(screen.getByRole('switch'));
}

describe.each([
  { isEnabled: false, expectedPrompt: 'Turn on the app lock' },
  { isEnabled: true, expectedPrompt: 'Turn off the app lock' },
])('with isEnabled $isEnabled', ({ isEnabled, expectedPrompt }) => {
  it('toggles the lock after authenticating', async () => {
    const { authenticator } = await renderRow({ isEnabled });

    await pressSwitch();

    expect(authenticator.promptMessages).toContain(expectedPrompt);
    expect(screen.getByRole('switch', { checked: !isEnabled })).toBeVisible();
  });

  it('toggles app switcher protection with the lock', async () => {
    const { authenticator } = await renderRow({ isEnabled });
    expect(authenticator.isAppSwitcherProtected).toBe(isEnabled);

    await pressSwitch();

    expect(authenticator.isAppSwitcherProtected).toBe(!isEnabled);
  });

  it.each(['cancelled', 'failed'] as const)('changes nothing after a %s prompt', async (result) => {
    const { authenticator } = await renderRow({ isEnabled });
    authenticator.queuedResults.push(result);

    await pressSwitch();

    expect(screen.getByRole('switch', { checked: isEnabled })).toBeVisible();
  });

  it('reverts with an error when the setting cannot be stored', async () => {
    const { connection } = await renderRow({ isEnabled });
    jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

    await pressSwitch();

    expect(await screen.findByRole('alert')).toHaveTextContent(/out of space/);
    expect(screen.getByRole('switch', { checked: isEnabled })).toBeVisible();
  });
});

describe('without a passcode', () => {
  it('explains why the lock cannot be turned on', async () => {
    await renderRow({ isPasscodeSet: false });

    await pressSwitch();

    expect(await screen.findByText('Set a passcode first')).toBeVisible();
  });

  it('shows an enabled lock as paused', async () => {
    await renderRow({ isEnabled: true, isPasscodeSet: false });

    expect(await screen.findByText('Paused until this phone has a passcode')).toBeVisible();
  });

  it('lets the lock be turned off', async () => {
    await renderRow({ isEnabled: true, isPasscodeSet: false });

    await pressSwitch();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
