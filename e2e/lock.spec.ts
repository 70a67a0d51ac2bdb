import { getVisibleText, launchApp, relaunchApp, tapButton } from './support/app';
import { relockApp } from './support/appLock';
import { expect, test } from './support/fixtures';

test('a deep link renders nothing until the app is unlocked', async ({ page }) => {
  await launchApp(page, { scenario: 'locked', path: '/people' });
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);

  await tapButton(page, 'Unlock');

  await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
});

test('the lock applies at the next launch once it is turned on', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/settings' });
  await page.getByRole('switch', { name: 'App lock', checked: false }).tap();
  await expect(getVisibleText(page, 'Locks after a minute away')).toBeVisible();

  await relaunchApp(page);

  await expect
    .poll(() => page.evaluate(() => window.kithmapFakes.deviceAuthenticator.promptMessages))
    .toEqual(['Unlock Kithmap']);
});

test.describe('with a half-written form behind the lock screen', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { scenario: 'locked', path: '/person/new' });
    await tapButton(page, 'Unlock');
    await page.getByRole('textbox', { name: 'Name' }).fill('Sam Riv');
    await relockApp(page);
  });

  test('unlocking shows the form with its text', async ({ page }) => {
    await expect(page.getByRole('textbox')).toHaveCount(0);

    await tapButton(page, 'Unlock');

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sam Riv');
  });

  test('the form cannot take the keyboard focus', async ({ page }) => {
    const nameInput = page.getByRole('textbox', { name: 'Name', exact: true, includeHidden: true });

    await nameInput.focus();

    await expect(nameInput).not.toBeFocused();
  });
});
