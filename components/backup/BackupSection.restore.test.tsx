import { screen } from '@testing-library/react-native';

import { interceptStatements } from '../../dev/fakes/interceptStatements';
import { openNodeConnection } from '../../dev/node/openNodeConnection';
import { buildBackupText } from '../../test/buildBackupText';
import { buildEntry, buildPerson } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { dumpTables } from '../../test/dumpTables';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderApp';
import { BackupSection } from './BackupSection';

type RenderOptions = Parameters<typeof renderWithProviders>[1];

const CURRENT_DATA = { people: [buildPerson({ id: 'eli' })] };

async function pickFile(text: string | null, options: RenderOptions = { data: CURRENT_DATA }) {
  const { connection, fakes } = await renderWithProviders(<BackupSection />, options);
  fakes.backupFileService.pickedText = text;
  await pressButton(/Restore backup/);
  return { connection, fakes };
}

it('shows nothing if the user cancels the picker', async () => {
  await pickFile(null);

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it.each([
  ['This isn’t a Kithmap backup', 'name,phone'],
  ['This backup is cut short', buildBackupText().slice(0, 500)],
  ['This backup comes from a newer Kithmap', buildBackupText({ schemaVersion: 2 })],
  [/wrong with Sam Rivera’s details/, buildBackupText().replace('"closeness":5', '"closeness":9')],
  [
    /wrong with the journal entry for January 5, 2027/,
    buildBackupText().replace('"text":', '"t":'),
  ],
])('refuses a file with the message: %s', async (expectedMessage, text) => {
  await pickFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['This file is too large', 70_000_000],
  ['This file couldn’t be read', 1000],
])('says "%s" for an unreadable file of %i bytes', async (expectedTitle, byteCount) => {
  const { fakes } = await renderWithProviders(<BackupSection />);
  const readText = () => Promise.reject(new Error('EIO'));
  fakes.backupFileService.pickFile = async () => ({ byteCount, readText, deleteCopy: jest.fn() });

  await pressButton(/Restore backup/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('the confirmation', () => {
  it('shows the local date of the backup', async () => {
    await pickFile(buildBackupText({ exportedAt: new Date(2026, 11, 30, 23, 30) }));

    expect(screen.getByText(/made on December 30, 2026/)).toBeOnTheScreen();
  });

  it('compares the counts of the phone and the backup', async () => {
    await pickFile(buildBackupText());

    expect(screen.getByLabelText('People: Now 1, Backup 2')).toBeOnTheScreen();
  });

  it('changes nothing if it is cancelled', async () => {
    const { connection } = await pickFile(buildBackupText());

    await pressButton('Cancel');

    expect((await dumpTables(connection)).people).toMatchObject([{ id: 'eli' }]);
  });

  it('replaces the data if it is accepted', async () => {
    const { connection } = await pickFile(buildBackupText());

    await pressButton('Replace all data');

    expect((await dumpTables(connection)).people).toMatchObject([{ id: 'sam' }, { id: 'zoe' }]);
  });

  it('exports the current data on request', async () => {
    const { fakes } = await pickFile(buildBackupText());

    await pressButton('Export current data first');

    expect(JSON.parse(fakes.backupFileService.sharedFiles[0].text)).toMatchObject(CURRENT_DATA);
  });

  it('stays open after that export', async () => {
    await pickFile(buildBackupText());
    await pressButton('Export current data first');

    await pressButton('Yes, I saved it');

    expect(screen.getByRole('button', { name: 'Replace all data' })).toBeOnTheScreen();
  });

  it('offers no export on an empty phone', async () => {
    await pickFile(buildBackupText(), { data: {} });

    expect(screen.getByText('Replace all data?')).toBeOnTheScreen();
    expect(screen.queryByText('Export current data first')).toBeNull();
  });
});

it('counts the restored backup as the last export', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  await pickFile(buildBackupText({ exportedAt: new Date(2027, 0, 5, 12) }));

  await pressButton('Replace all data');

  expect(screen.getByText('Last exported 3 days ago')).toBeOnTheScreen();
});

it.each([
  { reminderOn: true, expectedCalls: ['requestPermission'] },
  { reminderOn: false, expectedCalls: [] },
])(
  'makes the scheduler calls $expectedCalls for a backup with reminderOn $reminderOn',
  async ({ reminderOn, expectedCalls }) => {
    const settings = { reminderOn, reminderTime: '09:00', overdueDays: 30 };
    const { fakes } = await pickFile(buildBackupText({ settings }));

    await pressButton('Replace all data');

    expect(fakes.reminderScheduler.calls).toEqual(expectedCalls);
  },
);

it('shows progress until the transaction commits', async () => {
  const connection = openNodeConnection();
  await createTestDatabase({}, connection);
  const stalledConnection = interceptStatements(connection, (source) =>
    source === 'COMMIT' ? new Promise(() => undefined) : undefined,
  );
  await pickFile(buildBackupText(), { connection: stalledConnection });

  await pressButton('Replace all data');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

it('says so inline if the backup does not fit on the disk', async () => {
  const entries = [buildEntry({ id: 'lunch', text: 'a'.repeat(100_000) })];
  const { connection } = await pickFile(buildBackupText({ entries }));
  await connection.execAsync('PRAGMA max_page_count = 1');

  await pressButton('Replace all data');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
});
