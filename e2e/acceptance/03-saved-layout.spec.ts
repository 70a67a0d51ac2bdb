import { getVisibleText, launchApp, relaunchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { expectDotAt, getDotCenter } from '../support/map';
import { SMALL_MAP } from '../support/smallMap';
import { dragFinger } from '../support/touch';

const CORNER = { x: 30, y: 160 };

test('a person dragged to a corner is at the same spot after a relaunch', async ({ page }) => {
  await launchApp(page, { data: SMALL_MAP });
  await dragFinger(page, await getDotCenter(page, 'Sam Rivera'), CORNER);
  await expect(getVisibleText(page, 'Moved Sam')).toBeVisible();

  await relaunchApp(page);

  await expectDotAt(page, 'Sam Rivera', CORNER);
});
