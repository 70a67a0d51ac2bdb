import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

async function openImportSheet(page: Page) {
  await launchApp(page, { path: '/import' });
  await tapButton(page, /^Harbor Freightworks/);
  await tapButton(page, /^Import \d+$/);
  await expect(page.getByRole('switch')).toBeVisible();
}

for (const [name, scenario, expectedText] of [
  ['import', 'sample', 'Contacts · 200'],
  ['import-limited', 'contacts-limited', 'These are the contacts you shared'],
  ['import-denied', 'contacts-denied', 'Kithmap can’t see your contacts'],
  ['import-empty', 'contacts-empty', 'No contacts yet'],
  ['import-error', 'contacts-error', 'Your contacts couldn’t be read'],
]) {
  testScreen(name, async (page) => {
    await launchApp(page, { scenario, path: '/import' });
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

testScreen('import-selection', async (page) => {
  await launchApp(page, { path: '/import' });
  await page.getByRole('searchbox').fill('northwind ri');
  await tapButton(page, 'Select all results');
  await expect(getVisibleText(page, 'Deselect all results')).toBeVisible();
});

testScreen('import-no-results', async (page) => {
  await launchApp(page, { path: '/import' });
  await page.getByRole('searchbox').fill('xylophone');
  await expect(getVisibleText(page, 'No contact matches')).toBeVisible();
});

testScreen('import-sheet', openImportSheet);

testScreen('import-result', async (page) => {
  await openImportSheet(page);
  await tapButton(page, /^Add \d+ people$/);
  await expect(getVisibleText(page, /people added$/)).toBeVisible();
});
