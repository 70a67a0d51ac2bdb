import { buildPerson } from '../../test/builders';
import { launchApp, relaunchApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';

/** 5,000 distinct words of ten characters each, so that a lost or repeated part shows. */
const NOTES = Array.from({ length: 5000 }, (_, index) => `word${10_000 + index} `).join('');

test('50,000 characters of notes are kept and displayed in full', async ({ page }) => {
  await launchApp(page, { path: '/person/sam', data: { people: [buildPerson()] } });
  await tapButton(page, 'Edit person');

  await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
  await tapButton(page, 'Save');
  await expect(page).toHaveURL('/person/sam');
  await relaunchApp(page, '/person/sam');

  expect(await page.getByTestId('chunked-text').textContent()).toBe(NOTES);
});
