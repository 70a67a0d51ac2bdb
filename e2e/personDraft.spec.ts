import { buildPerson } from '../test/builders';
import { getVisibleText, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await launchApp(page, {
    path: '/person/sam',
    data: { people: [buildPerson()] },
    deviceValues: { 'personDraft:sam': { notes: 'Prefers a call.' } },
  });
  await tapButton(page, 'Continue');
});

test('the offer at launch opens the form with the draft', async ({ page }) => {
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Prefers a call.');
});

test('“Discard changes” resets the form', async ({ page }) => {
  await tapButton(page, 'Discard changes');

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('');
});

for (const buttonNames of [['Save'], ['Close', 'Discard']]) {
  test(`${buttonNames.join(', then ')} deletes the draft`, async ({ page }) => {
    for (const name of buttonNames) await tapButton(page, name);

    await tapButton(page, 'Edit person');

    await expect(page.getByRole('textbox', { name: 'Notes' })).toBeVisible();
    await expect(getVisibleText(page, 'Your unsaved changes are back')).toBeHidden();
  });
}
