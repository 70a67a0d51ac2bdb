import { launchApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a fresh install shows the empty map, which leads to Person edit', async ({ page }) => {
  await launchApp(page, { scenario: 'empty' });
  await expect(
    page.getByRole('heading', { name: 'Your map starts with one person' }),
  ).toBeVisible();

  await tapButton(page, 'Add your first person');

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeVisible();
});
