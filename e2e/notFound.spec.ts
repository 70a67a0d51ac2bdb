import { launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

for (const buttonName of ['Back', 'Go to your map']) {
  test(`"${buttonName}" leads from an unknown cold link to the map`, async ({ page }) => {
    await launchApp(page, { path: '/unknown/link' });

    await tapButton(page, buttonName);

    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  });
}
