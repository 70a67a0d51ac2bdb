import type { Page } from '@playwright/test';

import type { QuickActionId } from '../constants/quickActions';
import { toLocalDate } from '../domain/dates';
import { launchApp, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

function emitQuickAction(page: Page, actionId: QuickActionId) {
  return page.evaluate((id) => window.kithmapFakes.quickActionService.emit(id), actionId);
}

function getSearchField(page: Page) {
  return page.getByPlaceholder('Names, tags, notes');
}

test('"Today’s entry" opens from a locked cold start, and Back leads to the map', async ({
  page,
}) => {
  await launchApp(page, { scenario: 'locked-shortcut' });

  await tapButton(page, 'Unlock');
  await expect(page).toHaveURL(`/entry/${toLocalDate(new Date())}`);

  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('"Search" focuses the field when it is chosen before the navigator mounts', async ({
  page,
}) => {
  await launchApp(page, { scenario: 'locked' });
  await emitQuickAction(page, 'search');

  await tapButton(page, 'Unlock');

  await expect(getSearchField(page)).toBeFocused();
});

test('"Search" focuses the field a second time', async ({ page }) => {
  await launchApp(page);
  await emitQuickAction(page, 'search');
  await expect(getSearchField(page)).toBeFocused();
  await openTab(page, 'Journal');

  await emitQuickAction(page, 'search');

  await expect(getSearchField(page)).toBeFocused();
});

test.describe('with a half-written form open', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await emitQuickAction(page, 'addPerson');
    await page.getByRole('textbox', { name: 'Name' }).fill('Sam Riv');
  });

  test('"Add person" stays on the form', async ({ page }) => {
    await emitQuickAction(page, 'addPerson');

    await tapButton(page, 'Close');

    await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  });

  test('"Today’s entry" opens above the form', async ({ page }) => {
    await emitQuickAction(page, 'todayEntry');

    await tapButton(page, 'Back');

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sam Riv');
  });

  test('"Search" keeps the form on "Keep editing"', async ({ page }) => {
    await emitQuickAction(page, 'search');

    await tapButton(page, 'Keep editing');

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sam Riv');
  });

  test('"Search" continues after "Discard"', async ({ page }) => {
    await emitQuickAction(page, 'search');

    await tapButton(page, 'Discard');

    await expect(getSearchField(page)).toBeFocused();
  });
});
