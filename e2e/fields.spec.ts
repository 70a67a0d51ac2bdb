import type { Page } from '@playwright/test';

import { buildPerson } from '../test/builders';
import { launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

function getFieldRows(page: Page) {
  return page.getByRole('button', { name: / · / });
}

function fillName(page: Page, name: string) {
  return page.getByRole('textbox', { name: 'Name' }).fill(name);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, {
    path: '/settings',
    data: {
      people: [buildPerson({ id: 'sam' }), buildPerson({ id: 'eli' })],
      fieldDefs: [
        { id: 'kids', name: 'Kids', type: 'text', order: 0 },
        { id: 'size', name: 'Size', type: 'number', order: 1 },
      ],
      fieldValues: [
        { personId: 'sam', fieldId: 'kids', value: 'Mia, 7' },
        { personId: 'eli', fieldId: 'kids', value: 'None' },
      ],
    },
  });
  await tapButton(page, /^Custom fields/);
});

test('a field is added with its type', async ({ page }) => {
  await tapButton(page, 'New field');
  await fillName(page, 'Birthday');
  await page.getByRole('radio', { name: 'Date' }).tap();
  await tapButton(page, 'Add');

  await expect(getFieldRows(page)).toHaveText([/Kids/, /Size/, /BirthdayDate/]);
});

test('a name in use is refused', async ({ page }) => {
  await tapButton(page, 'New field');
  await fillName(page, ' kids ');
  await tapButton(page, 'Add');

  await expect(page.getByRole('alert')).toContainText('You already use this name.');
});

test('a field is renamed', async ({ page }) => {
  await tapButton(page, /^Kids/);
  await tapButton(page, 'Rename');
  await fillName(page, 'Children');
  await tapButton(page, 'Save');

  await expect(getFieldRows(page)).toHaveText([/Children/, /Size/]);
});

test('a field is moved', async ({ page }) => {
  await tapButton(page, 'Move Size up');

  await expect(getFieldRows(page)).toHaveText([/Size/, /Kids/]);
});

test('a field is deleted after a confirmation that counts its values', async ({ page }) => {
  await tapButton(page, /^Kids/);
  await tapButton(page, 'Delete field');
  const dialog = page.getByRole('dialog', { name: 'Delete “Kids”?' });
  await expect(dialog).toContainText('2 values');
  await dialog.getByRole('button', { name: 'Delete field' }).tap();

  await expect(getFieldRows(page)).toHaveText([/Size/]);
});
