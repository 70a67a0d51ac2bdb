import { launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { countShapes, listShownNames } from '../support/map';
import { SMALL_MAP } from '../support/smallMap';

test('filtering to Work shows only its people and the lines between them', async ({ page }) => {
  await launchApp(page, { data: SMALL_MAP });

  await page.getByRole('checkbox', { name: 'Work' }).tap();

  await expect.poll(() => listShownNames(page)).toEqual(['Priya Nair', 'Sam Rivera']);
  expect(await countShapes(page, 'dots-normal')).toBe(2);
  expect(await countShapes(page, 'lines-normal')).toBe(1);
});
