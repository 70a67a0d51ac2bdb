import { buildPerson } from '../test/builders';
import { getVisibleText, launchApp, setAppState, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

test('companies are imported one after another, each into its own group', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/people' });
  await tapButton(page, 'Import from Contacts');

  for (const company of ['Northwind', 'Harbor Freightworks']) {
    await tapButton(page, new RegExp(`^${company} ·`));
    await tapButton(page, /^Import \d+$/);
    await page.getByRole('switch', { name: `Group as “${company}”` }).tap();
    await tapButton(page, /^Add \d+ people$/);
  }
  await tapButton(page, 'Done');
  await page.getByRole('searchbox').fill('Sam Rivera');

  await expect(
    page.getByRole('button', { name: 'Sam Rivera Northwind not met yet' }),
  ).toBeVisible();
});

test('a group can be created for an import', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/people' });
  await tapButton(page, 'Import from Contacts');
  await page.getByRole('checkbox').first().tap();
  await tapButton(page, 'Import 1');

  await tapButton(page, 'New group');
  await page.getByRole('textbox').fill('Clients');
  await page.keyboard.press('Enter');
  await tapButton(page, 'Add 1 person');
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Clients not met yet' })).toBeVisible();
});

test('an imported contact is flagged, and skipped by “Select all results”', async ({ page }) => {
  await launchApp(page, { path: '/import', data: { people: [buildPerson({ contactRef: '1' })] } });
  await page.getByRole('searchbox').fill('northwind sa');
  await expect(getVisibleText(page, 'Already added')).toBeVisible();

  await tapButton(page, 'Select all results');
  await tapButton(page, /^Import \d+$/);
  await tapButton(page, /^Add \d+ /);

  await expect(getVisibleText(page, '1 skipped, already on your map.')).toBeVisible();
});

test('all 200 contacts import, the incomplete ones included', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/import' });

  await tapButton(page, 'Select all');
  await tapButton(page, 'Import 200');
  await tapButton(page, 'Add 200 people');

  await expect(getVisibleText(page, '200 people added')).toBeVisible();
});

test('limited access offers to choose more contacts', async ({ page }) => {
  await launchApp(page, { scenario: 'contacts-limited', path: '/import' });
  await expect(getVisibleText(page, 'Contacts · 5')).toBeVisible();

  await tapButton(page, 'Choose more contacts');

  await expect(getVisibleText(page, 'Contacts · 10')).toBeVisible();
});

test('the list loads on return from allowing access in the settings', async ({ page }) => {
  await launchApp(page, { scenario: 'contacts-denied', path: '/import' });
  await tapButton(page, 'Open settings');
  await page.waitForFunction(() => window.kithmapFakes.contactsProvider.settingsOpenCount === 1);

  await setAppState(page, 'background');
  await page.evaluate(() => (window.kithmapFakes.contactsProvider.access = 'granted'));
  await setAppState(page, 'active');

  await expect(getVisibleText(page, 'Contacts · 200')).toBeVisible();
});

test('a list of 5,000 contacts mounts only the rows near the screen', async ({ page }) => {
  await launchApp(page, { scenario: 'contacts-large', path: '/import' });

  await page.getByRole('checkbox').first().waitFor();

  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});
