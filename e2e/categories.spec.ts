import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

function enterName(page: Page, name: string) {
  return page.getByRole('textbox', { name: 'Name' }).fill(name);
}

async function addSearchResultsAsMembers(page: Page, query: string) {
  await tapButton(page, 'Choose people');
  await page.getByRole('dialog').getByRole('searchbox').fill(query);
  await tapButton(page, 'Select all results');
  await tapButton(page, /^Done/);
}

test.beforeEach(({ page }) => launchApp(page, { path: '/categories' }));

test('a new tag gets its members in bulk', async ({ page }) => {
  await tapButton(page, 'New tag');
  await enterName(page, 'belay');
  await tapButton(page, 'Add');

  await addSearchResultsAsMembers(page, 'Duarte');

  await expect(page.getByRole('button', { name: 'belay, 2 people' })).toBeVisible();
});

test('the map offers a new layout after bulk grouping', async ({ page }) => {
  await tapButton(page, /^Climbing/);
  await addSearchResultsAsMembers(page, 'Duarte');

  await tapButton(page, 'Back');

  await expect(getVisibleText(page, /^Tidy up/).first()).toBeVisible();
});

test('a group is renamed', async ({ page }) => {
  await tapButton(page, /^Climbing/);
  await tapButton(page, 'Rename');
  await enterName(page, 'Bouldering');

  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Bouldering, 8 people' })).toBeVisible();
});

test('a group is recolored', async ({ page }) => {
  await tapButton(page, /^Climbing/);

  await page.getByRole('radio', { name: 'Sand' }).tap();

  await expect(page.getByRole('radio', { name: 'Sand' })).toBeChecked();
});
