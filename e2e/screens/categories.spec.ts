import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

function openManager(page: Page, scenario = 'sample') {
  return launchApp(page, { scenario, path: '/categories' });
}

testScreen('categories', async (page) => {
  await openManager(page);
  await expect(page.getByRole('button', { name: 'Northwind, 10 people' })).toBeVisible();
});

testScreen('categories-empty', async (page) => {
  await openManager(page, 'empty');
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});

testScreen('categories-no-results', async (page) => {
  await openManager(page);
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getVisibleText(page, 'Nothing by that name')).toBeVisible();
});

testScreen('categories-group', async (page) => {
  await openManager(page);
  await tapButton(page, /^Northwind/);
  await expect(page.getByRole('radio', { name: 'Sky' })).toBeChecked();
});

testScreen('categories-long-text', async (page) => {
  await openManager(page, 'long-text');
  await tapButton(page, /^Northwind/);
  await expect(page.getByRole('radio', { name: 'Sky' })).toBeChecked();
});

testScreen('categories-duplicate-name', async (page) => {
  await openManager(page);
  await tapButton(page, 'New group');
  await page.getByRole('textbox', { name: 'Name' }).fill(' northwind');
  await tapButton(page, 'Add');
  await expect(page.getByRole('alert')).toContainText('You already use this name.');
});

testScreen('categories-members', async (page) => {
  await openManager(page);
  await tapButton(page, /^buyer/);
  await tapButton(page, 'Choose people');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
});

testScreen('categories-delete', async (page) => {
  await openManager(page);
  await tapButton(page, /^Northwind/);
  await tapButton(page, 'Delete group');
  await expect(getVisibleText(page, /removes the group from 10 people/)).toBeVisible();
});
