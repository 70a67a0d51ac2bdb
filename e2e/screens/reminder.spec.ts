import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

testScreen('reminder-on', async (page) => {
  await launchApp(page, { path: '/settings' });
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
});

testScreen('reminder-denied', async (page) => {
  await launchApp(page, { scenario: 'notifications-denied', path: '/settings' });
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await expect(getVisibleText(page, 'Notifications are turned off')).toBeVisible();
});

testScreen('reminder-threshold-error', async (page) => {
  await launchApp(page, { path: '/settings' });
  await tapButton(page, /^Overdue after/);
  await page.getByRole('textbox', { name: 'Days' }).fill('400');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('from 1 to 365');
});
