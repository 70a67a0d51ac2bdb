import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('picking 2 of 200 contacts creates exactly those 2 people', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/people' });
  await tapButton(page, 'Import from Contacts');
  await expect(getVisibleText(page, 'Contacts · 200')).toBeVisible();

  for (const name of ['Sam Rivera', 'Priya Nair']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).tap();
  }
  await tapButton(page, 'Import 2');
  await tapButton(page, 'Add 2 people');
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'not met yet' })).toHaveText([
    /Priya Nair/,
    /Sam Rivera/,
  ]);
});

test('with permission denied, a message shows and nothing is imported', async ({ page }) => {
  await launchApp(page, { scenario: 'contacts-denied', path: '/people' });

  await tapButton(page, 'Import from Contacts');

  await expect(getVisibleText(page, 'Kithmap can’t see your contacts')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getVisibleText(page, 'Who do you know?')).toBeVisible();
});
