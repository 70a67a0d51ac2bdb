import { screen } from '@testing-library/react-native';

import { setDeviceValue } from '../../db/deviceValueRepository';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { openNodeConnection } from '../../dev/node/openNodeConnection';
import { buildPerson } from '../../test/builders';
import { buildFullSnapshot } from '../../test/buildFullSnapshot';
import { createTestDatabase } from '../../test/createTestDatabase';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderApp';
import { BackupSection } from './BackupSection';

jest.mock('../../constants/limits', () => ({
  ...jest.requireActual('../../constants/limits'),
  MAX_BACKUP_BYTES: 1024 * 1024,
}));

it('shares a file with all data', async () => {
  const { fakes } = await renderWithProviders(<BackupSection />, { data: buildFullSnapshot() });

  await pressButton(/Export backup/);

  expect(JSON.parse(fakes.backupFileService.sharedFiles[0].text)).toMatchObject(
    buildFullSnapshot(),
  );
});

it.each([
  ['Yes, I saved it', 'Last exported today'],
  ['Not yet', 'Not exported yet'],
])('after the answer "%s", shows "%s"', async (answer, expectedStatus) => {
  await renderWithProviders(<BackupSection />);
  await pressButton(/Export backup/);

  await pressButton(answer);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('says so if the file cannot be written', async () => {
  const { fakes } = await renderWithProviders(<BackupSection />);
  fakes.backupFileService.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton(/Export backup/);

  expect(screen.getByText('Your backup couldn’t be exported')).toBeOnTheScreen();
});

it('shows a notice for a change that has gone unexported for 30 days', async () => {
  jest.setSystemTime(new Date(2027, 0, 31));
  const connection = openNodeConnection();
  await setDeviceValue(await createTestDatabase({}, connection), 'exportStatus', {
    lastExportedAt: null,
    firstUnexportedChangeAt: new Date(2027, 0, 1).toISOString(),
  });

  await renderWithProviders(<BackupSection />, { connection });

  expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
});

describe('an export past the size limit', () => {
  const data = { people: [buildPerson({ notes: 'a'.repeat(1024 * 1024) })] };

  it('says that it cannot be restored', async () => {
    await renderWithProviders(<BackupSection />, { data });

    await pressButton(/Export backup/);

    expect(screen.getByText('This backup is too large to restore')).toBeOnTheScreen();
  });

  it('can still be shared', async () => {
    const { fakes } = await renderWithProviders(<BackupSection />, { data });
    await pressButton(/Export backup/);

    await pressButton('Export anyway');

    expect(fakes.backupFileService.sharedFiles).toHaveLength(1);
  });
});

describe('where a directory can be picked', () => {
  async function saveToDirectory({ isSaved }: { isSaved: boolean }) {
    const fakes = createFakeServices();
    fakes.backupFileService.saveFileToDirectory = async () => isSaved;
    await renderWithProviders(<BackupSection />, { fakes });
    await pressButton(/Export backup/);
    await pressButton(/Save to a folder/);
  }

  it('counts a saved file without asking', async () => {
    await saveToDirectory({ isSaved: true });

    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
  });

  it('offers the destinations again if the user cancels the picker', async () => {
    await saveToDirectory({ isSaved: false });

    expect(screen.getByText('Send with another app')).toBeOnTheScreen();
  });
});
