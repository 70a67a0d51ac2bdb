import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

const SEARCH_STATES = [
  { name: 'search-recent', query: '', text: 'Recently met' },
  { name: 'search-results', query: 'mar', text: /marathon/ },
  { name: 'search-no-results', query: 'escargot', text: 'No one matches' },
  { name: 'search-long-text', scenario: 'long-text', query: 'north', text: '田中花子' },
];

for (const { name, scenario, query, text } of SEARCH_STATES) {
  testScreen(name, async (page) => {
    await launchApp(page, { scenario });
    await tapButton(page, 'Who are you meeting?');
    await page.getByRole('searchbox').fill(query);
    await expect(getVisibleText(page, text)).toBeVisible();
  });
}

async function openMultiPicker(page: Page, scenario?: string) {
  await launchApp(page, { path: '/entry/2020-01-06', scenario });
  await page
    .getByRole('button', { name: /Add people/ })
    .first()
    .tap();
}

testScreen('picker-selection', async (page) => {
  await openMultiPicker(page);
  await page.getByRole('checkbox', { name: 'Noor Haddad' }).tap();
  await expect(getVisibleText(page, 'Done · 1')).toBeVisible();
});

testScreen('picker-create', async (page) => {
  await openMultiPicker(page);
  await page.getByRole('searchbox').fill('Nadia Karim');
  await expect(getVisibleText(page, 'Add “Nadia Karim”')).toBeVisible();
});

testScreen('picker-discard', async (page) => {
  await openMultiPicker(page);
  await page.getByRole('checkbox', { name: 'Noor Haddad' }).tap();
  await tapButton(page, 'Close');
  await expect(getVisibleText(page, 'Discard your selection?')).toBeVisible();
});

testScreen('picker-empty', async (page) => {
  await openMultiPicker(page, 'empty');
  await expect(getVisibleText(page, 'No one to choose yet')).toBeVisible();
});
