import type { Page } from '@playwright/test';

import { buildPerson } from '../test/builders';
import { getVisibleText, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { path: '/people', data: { people: [buildPerson()] } });
  await tapButton(page, /Sam Rivera/);
});

test('“Met today” opens their note, which becomes what was last discussed', async ({ page }) => {
  await tapButton(page, 'Met today');
  await page.locator('textarea:focus').fill('Renewal moves to March.');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Last discussed' })).toContainText(
    'Renewal moves to March.',
  );
});

test('“Show on map” opens the map focused on them', async ({ page }) => {
  await tapButton(page, 'Show on map');

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
});

test('a confirmed deletion returns to a list without them', async ({ page }) => {
  await tapButton(page, 'Delete person');
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'Who do you know?')).toBeVisible();
});

test.describe('the form', () => {
  test.beforeEach(({ page }) => tapButton(page, 'Edit person'));

  test('shows a saved name in the list, one step back', async ({ page }) => {
    await getTextbox(page, 'Name').fill('Samuel');
    await tapButton(page, 'Save');
    await tapButton(page, 'Back');

    await expect(page.getByRole('button', { name: 'Samuel not met yet' })).toBeVisible();
  });

  test('saves an interval of their own', async ({ page }) => {
    await page.getByRole('radio', { name: 'Their own interval' }).tap();
    await getTextbox(page, 'Days between meetings').fill('14');
    await tapButton(page, 'Save');

    await expect(getVisibleText(page, 'Every 14 days')).toBeVisible();
  });

  test('copies a contact’s phone number and keeps the typed name', async ({ page }) => {
    await page.evaluate(() => (window.kithmapFakes.contactsProvider.pickedContactId = '3'));

    await tapButton(page, 'Copy from Contacts');

    await expect(getTextbox(page, 'Phone')).toHaveValue('+1 202 555 0111');
    await expect(getTextbox(page, 'Name')).toHaveValue('Sam Rivera');
  });

  test('scrolls to a validation error', async ({ page }) => {
    await getTextbox(page, 'Name').fill('');
    await page.getByRole('radio', { name: 'Never' }).scrollIntoViewIfNeeded();
    await expect(getTextbox(page, 'Name')).not.toBeInViewport();

    await tapButton(page, 'Save');

    await expect(getVisibleText(page, 'Enter a name.')).toBeInViewport();
  });

  test('asks before it is left with changed notes', async ({ page }) => {
    await getTextbox(page, 'Notes').fill('Prefers a call.');

    await tapButton(page, 'Close');
    await tapButton(page, 'Keep editing');

    await expect(getTextbox(page, 'Notes')).toHaveValue('Prefers a call.');
  });
});
