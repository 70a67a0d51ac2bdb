import { buildPerson } from '../../test/builders';
import { launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

testScreen('filter-sheet', async (page) => {
  await launchApp(page);
  await tapButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Northwind, 10 people' }).tap();
  await expect(page.getByRole('button', { name: 'Show 10 people' })).toBeVisible();
});

testScreen('filter-sheet-empty', async (page) => {
  await launchApp(page, { data: { people: [buildPerson()] } });
  await tapButton(page, 'Filter');
  await expect(page.getByRole('button', { name: 'Add groups and tags' })).toBeVisible();
});

testScreen('filter-sheet-long-text', async (page) => {
  await launchApp(page, { scenario: 'long-text' });
  await tapButton(page, 'Filter');
  await expect(page.getByRole('button', { name: 'All 40 tags' })).toBeVisible();
});

testScreen('filter-all-tags', async (page) => {
  await launchApp(page, { scenario: 'long-text' });
  await tapButton(page, 'Filter');
  await tapButton(page, 'All 40 tags');
  const tagRow = page.getByRole('checkbox', { name: /^conference 1997/ });
  await tagRow.tap();
  await expect(tagRow).toBeChecked();
});
