import type { Page } from '@playwright/test';

import { computeDistance } from '../domain/layout/geometry';
import type { Point } from '../domain/types';
import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/touch';

declare global {
  interface Window {
    reactCommitCount: number;
  }
}

const PAN_START = { x: 180, y: 380 };
/** Less than the overscan away from `PAN_START`. */
const PAN_END = { x: 250, y: 500 };
const LAYOUT_TIMEOUT_MS = 60_000;
const IDLE_DURATION_MS = 1000;

/** React reports every commit to its DevTools hook, also in a production build. */
function installCommitCounter(page: Page) {
  return page.addInitScript(() => {
    window.reactCommitCount = 0;
    const hook = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

function getCommitCount(page: Page) {
  return page.evaluate(() => window.reactCommitCount);
}

async function waitUntilIdle(page: Page) {
  let commitCount: number;
  do {
    commitCount = await getCommitCount(page);
    await page.waitForTimeout(IDLE_DURATION_MS);
  } while (commitCount !== (await getCommitCount(page)));
}

/** Returns where the first dot of the first batched path is on the page. */
function getFirstDotPoint(page: Page): Promise<Point> {
  return page
    .getByTestId('dots-normal')
    .first()
    .evaluate((path: SVGPathElement) => {
      const { x, y } = path.getPointAtLength(0).matrixTransform(path.getScreenCTM());
      return { x, y };
    });
}

for (const scenario of ['typical', 'large']) {
  test.describe(`the ${scenario} dataset`, () => {
    test.beforeEach(async ({ page }) => {
      await installCommitCounter(page);
      await launchApp(page, { scenario });
      await page.getByTestId('map-canvas').waitFor({ timeout: LAYOUT_TIMEOUT_MS });
      await waitUntilIdle(page);
    });

    test('commits nothing while a pan stays within the overscan', async ({ page }) => {
      const startPoint = await getFirstDotPoint(page);
      const commitCount = await getCommitCount(page);
      expect(commitCount).toBeGreaterThan(0);

      const touch = await startTouch(page, PAN_START);
      await touch.moveTo(PAN_END);

      await expect
        .poll(async () => (await getFirstDotPoint(page)).y)
        .toBeGreaterThan(startPoint.y + 90);
      expect(await getCommitCount(page)).toBe(commitCount);
    });

    test('does not shift on screen when the scene is rebuilt', async ({ page }) => {
      const touch = await startTouch(page, PAN_START);
      await touch.moveTo(PAN_END);
      await waitUntilIdle(page);
      const pointBefore = await getFirstDotPoint(page);
      const scene = page.getByTestId('map-scene');
      const styleBefore = await scene.getAttribute('style');

      await touch.endTouch();

      await expect(scene).not.toHaveAttribute('style', styleBefore);
      expect(computeDistance(await getFirstDotPoint(page), pointBefore)).toBeLessThan(0.25);
    });
  });
}
