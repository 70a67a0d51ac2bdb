import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

testScreen('fields', async (page) => {
  await launchApp(page, { path: '/fields' });
  await expect(getVisibleText(page, 'Kids')).toBeVisible();
});

testScreen('fields-empty', async (page) => {
  await launchApp(page, { scenario: 'empty', path: '/fields' });
  await expect(getVisibleText(page, 'Details that matter')).toBeVisible();
});

testScreen('fields-new-invalid', async (page) => {
  await launchApp(page, { path: '/fields' });
  await tapButton(page, 'New field');
  await tapButton(page, 'Add');
  await expect(getVisibleText(page, 'Enter a name.')).toBeVisible();
});

testScreen('fields-actions-long-text', async (page) => {
  const name = 'Allergies, '.padEnd(100, 'dietary preferences and sensitivities, ');
  const fieldDefs = [{ id: 'allergies', name, type: 'text' as const, order: 0 }];
  await launchApp(page, { path: '/fields', data: { fieldDefs } });
  await tapButton(page, /^Allergies/);
  await expect(getVisibleText(page, 'Rename')).toBeVisible();
});

testScreen('fields-delete', async (page) => {
  await launchApp(page, { path: '/fields' });
  await tapButton(page, /^Kids/);
  await tapButton(page, 'Delete field');
  await expect(getVisibleText(page, 'Delete “Kids”?')).toBeVisible();
});
