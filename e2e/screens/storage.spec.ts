import type { Page } from '@playwright/test';

import { buildBackupText } from '../../test/buildBackupText';
import { launchApp, tapButton } from '../support/app';
import { exportBackup, pickBackup } from '../support/backup';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name })).toBeInViewport();
}

testScreen('backup-overdue', async (page) => {
  await launchApp(page, { scenario: 'export-overdue', path: '/settings' });
  await page.getByText('An export is the only way').scrollIntoViewIfNeeded();
  await expect(page.getByText('Time for a backup')).toBeVisible();
});

testScreen('backup-export-confirmation', async (page) => {
  await launchApp(page, { path: '/settings' });
  await exportBackup(page);
  await expectHeading(page, 'Did you save it?');
});

testScreen('backup-export-destination', async (page) => {
  await launchApp(page, { scenario: 'export-failure', path: '/settings' });
  await tapButton(page, /^Export backup/);
  await expectHeading(page, 'Export backup');
});

testScreen('backup-export-failed', async (page) => {
  await launchApp(page, { scenario: 'export-failure', path: '/settings' });
  await tapButton(page, /^Export backup/);
  await tapButton(page, /^Save to a folder/);
  await expectHeading(page, 'Your backup couldn’t be exported');
});

testScreen('backup-restore-new-phone', async (page) => {
  await launchApp(page, { scenario: 'empty' });
  await pickBackup(page, buildBackupText());
  await expectHeading(page, 'Replace all data?');
});

testScreen('backup-restore-progress', async (page) => {
  await launchApp(page, { scenario: 'restore-stalled', path: '/settings' });
  await pickBackup(page, buildBackupText());
  await tapButton(page, 'Replace all data');
  await expectHeading(page, 'Restoring your backup');
});

testScreen('backup-restore-confirmation', async (page) => {
  await launchApp(page, { path: '/settings' });
  await pickBackup(page, buildBackupText());
  await expectHeading(page, 'Replace all data?');
});

testScreen('backup-restore-disk-full', async (page) => {
  await launchApp(page, { scenario: 'disk-full', path: '/settings' });
  await pickBackup(page, buildBackupText());
  await tapButton(page, 'Replace all data');
  await expect(page.getByRole('alert')).toContainText('out of space');
});

testScreen('backup-restore-refused', async (page) => {
  await launchApp(page, { path: '/settings' });
  const entryPeople = [{ entryId: 'lunch', personId: 'sam', note: 7 }];
  await pickBackup(page, buildBackupText({ entryPeople }));
  await expectHeading(page, 'This backup is damaged');
});

testScreen('database-cannot-open', async (page) => {
  await launchApp(page, { scenario: 'cannot-open' });
  await expectHeading(page, 'Your map couldn’t be opened');
});

testScreen('database-newer-version', async (page) => {
  await launchApp(page, { scenario: 'newer-version' });
  await tapButton(page, 'Try again');
  await expect(page.getByRole('alert')).toContainText('still couldn’t be opened');
});

testScreen('database-corrupt', async (page) => {
  await launchApp(page, { scenario: 'corrupt' });
  await expectHeading(page, 'Your map’s file looks damaged');
});

testScreen('database-corrupt-after-retry', async (page) => {
  await launchApp(page, { scenario: 'corrupt' });
  await tapButton(page, 'Try again');
  await expectHeading(page, 'Your map’s file is still damaged');
});

testScreen('database-corrupt-restore', async (page) => {
  await launchApp(page, { scenario: 'corrupt' });
  await tapButton(page, 'Try again');
  await pickBackup(page, buildBackupText());
  await expectHeading(page, 'Replace all data?');
});

testScreen('crash', async (page) => {
  // React logs each error that a boundary catches.
  await page.addInitScript(() => {
    console.error = () => undefined;
  });
  await launchApp(page, { scenario: 'crash' });
  await expectHeading(page, 'Something went wrong');
});
