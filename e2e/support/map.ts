import type { Locator, Page } from '@playwright/test';

import { computeDistance } from '../../domain/layout/geometry';
import type { Point } from '../../domain/types';
import { expect } from './fixtures';

const SETTLE_INTERVAL_MS = 200;

/** Locates a person's name on the map, by the label that a screen reader announces. */
export function getNameLabel(page: Page, name: string) {
  return page.getByTestId('map-canvas').getByRole('button', { name: `${name}, ` });
}

export function listShownNames(page: Page) {
  return page
    .getByTestId(/^label-name-/)
    .allTextContents()
    .then((names) => names.sort());
}

export async function getElementCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns where a labeled person's dot is on the page, once the camera has come to rest. */
export async function getDotCenter(page: Page, name: string): Promise<Point> {
  await expect(page.getByTestId('drag-line')).toHaveCount(0);
  const labelTestId = await getNameLabel(page, name).getAttribute('data-testid');
  const glow = page
    .getByTestId('map-canvas')
    .getByTestId(labelTestId.replace('label-name', 'glow'));
  let previousCenter: Point;
  let center = await getElementCenter(glow);
  do {
    previousCenter = center;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    center = await getElementCenter(glow);
  } while (computeDistance(center, previousCenter) > 0);
  return center;
}

export function expectDotAt(page: Page, name: string, expectedPoint: Point, tolerance = 1) {
  return expect
    .poll(async () => computeDistance(await getDotCenter(page, name), expectedPoint))
    .toBeLessThan(tolerance);
}

/** Counts the subpaths in the batched paths of one layer, such as `lines-normal`. */
export function countShapes(page: Page, layerTestId: string) {
  return page
    .getByTestId('map-canvas')
    .getByTestId(layerTestId)
    .evaluateAll((paths) => paths.flatMap((path) => path.getAttribute('d').match(/M/g)).length);
}

export function getZoom(page: Page) {
  return page
    .getByTestId('map-camera')
    .evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).a);
}
