import { act, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { openNodeConnection } from '../../dev/node/openNodeConnection';
import { storageScenarios } from '../../dev/scenarios/storageScenarios';
import type { DatabaseService } from '../../services/databaseService';
import { useAppSelector } from '../../store/hooks';
import { selectPeople } from '../../store/selectors';
import { buildBackupText } from '../../test/buildBackupText';
import { createFakeDatabaseService } from '../../test/createFakeDatabaseService';
import { createTestDatabase } from '../../test/createTestDatabase';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderApp';
import { AppProviders } from '../shell/AppProviders';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

function PersonCount() {
  return <Text>{useAppSelector(selectPeople).length} people</Text>;
}

async function renderGate(databaseService: DatabaseService) {
  const fakes = createFakeServices();
  fakes.backupFileService.pickedText = buildBackupText();
  render(
    <AppProviders services={{ ...fakes, databaseService }}>
      <PersonCount />
    </AppProviders>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  return fakes;
}

async function renderScenario(name: string) {
  const connection = openNodeConnection();
  await createTestDatabase({}, connection);
  const service = createFakeDatabaseService(connection);
  const replaceDamagedDatabase = jest.spyOn(service, 'replaceDamagedDatabase');
  const fakes = await renderGate(storageScenarios[name].wrapDatabaseService!(service));
  return { fakes, replaceDamagedDatabase };
}

it('deletes the cached exports of an earlier launch', async () => {
  const fakes = createFakeServices();
  await fakes.backupFileService.shareFile({ name: 'backup.json', text: '{}' });

  await renderWithProviders(null, { fakes });

  expect(fakes.backupFileService.sharedFiles).toEqual([]);
});

describe('the splash screen', () => {
  it('stays while the database is opening', async () => {
    const openConnection = () => new Promise<never>(() => undefined);

    await renderGate({ openConnection, replaceDamagedDatabase: jest.fn() });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides once the database is open', async () => {
    await renderWithProviders(null);

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('hides once opening has failed', async () => {
    await renderScenario('cannot-open');

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['cannot-open', 'Your map couldn’t be opened'],
  ['corrupt', 'Your map’s file looks damaged'],
  ['newer-version', 'Your map needs a newer Kithmap'],
])('blocks the app in the %s scenario with "%s"', async (scenarioName, expectedTitle) => {
  await renderScenario(scenarioName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('shows the app after a retry that succeeds', async () => {
  await renderScenario('cannot-open');

  await pressButton('Try again');

  expect(screen.getByText('0 people')).toBeOnTheScreen();
});

describe('a corrupt database', () => {
  it('offers no restore before a retry', async () => {
    await renderScenario('corrupt');

    expect(screen.queryByText('Restore a backup')).toBeNull();
  });

  it('is not replaced before the user confirms', async () => {
    const { replaceDamagedDatabase } = await renderScenario('corrupt');
    await pressButton('Try again');

    await pressButton('Restore a backup');

    expect(replaceDamagedDatabase).not.toHaveBeenCalled();
  });

  it('cannot be replaced after a cancelled authentication', async () => {
    const { fakes } = await renderScenario('corrupt');
    fakes.deviceAuthenticator.queuedResults.push('cancelled');
    await pressButton('Try again');

    await pressButton('Restore a backup');

    expect(screen.queryByText('Replace all data?')).toBeNull();
  });

  it('is replaced by a confirmed backup', async () => {
    await renderScenario('corrupt');
    await pressButton('Try again');
    await pressButton('Restore a backup');

    await pressButton('Replace all data');

    expect(screen.getByText('2 people')).toBeOnTheScreen();
  });
});
