import { getVisibleText, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { buildHubData, focusPath, focusPerson } from './support/recall';

test('two taps and a few letters show what was last discussed', async ({ page }) => {
  await launchApp(page);

  await tapButton(page, 'Who are you meeting?');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('sam');
  await page.getByText('Results · 2').waitFor();
  await page.getByRole('dialog').getByRole('button', { name: 'Sam Rivera' }).tap();

  await expect(getVisibleText(page, /^Renewal moves to March\. Wants pricing/)).toBeVisible();
});

test('the excerpt opens its journal entry', async ({ page }) => {
  await launchApp(page);
  await focusPerson(page, 'Sam Rivera');

  await tapButton(page, /Renewal moves to March/);

  await expect(page).toHaveURL(/\/entry\/\d{4}-\d{2}-\d{2}/);
});

test('the last of 40 connections can be reached and moves the focus', async ({ page }) => {
  await launchApp(page, { data: buildHubData(40) });
  await focusPerson(page, 'Alex Moreno');

  await tapButton(page, /See all/);
  await expect(async () => {
    await page.getByTestId('neighbor-list').getByRole('button').last().scrollIntoViewIfNeeded();
    expect(await page.getByTestId('neighbor-list').textContent()).toContain('Victor Hale');
  }).toPass();
  await tapButton(page, 'Victor Hale');

  await expect(page.getByRole('heading', { name: 'Victor Hale' })).toBeVisible();
});

test('a path is spelled out with each label in its direction', async ({ page }) => {
  await launchApp(page);

  await focusPath(page, 'Hana Sato', 'Noor Haddad');

  await expect(page.getByTestId('path-step')).toHaveText([
    /Hana.*knows.*Priya/,
    /Sam.*introduced by.*Priya/,
    /Sam.*client of.*Noor/,
  ]);
});

test('two people without a path can be connected from the sheet', async ({ page }) => {
  await launchApp(page);
  await focusPath(page, 'Hana Sato', 'Eli Stone');

  await tapButton(page, 'Connect');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Directly connected')).toBeVisible();
});

test('deleting the focused person closes their sheet', async ({ page }) => {
  await launchApp(page);
  await focusPerson(page, 'Eli Stone');

  await tapButton(page, 'Open');
  await tapButton(page, /^Delete/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .tap();

  await expect(page.getByRole('button', { name: 'Who are you meeting?' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Eli Stone' })).toBeHidden();
});
