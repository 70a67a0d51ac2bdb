import { launchApp, relaunchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { expectDotAt, getDotCenter, getNameLabel, getZoom, listShownNames } from './support/map';
import { focusPerson } from './support/recall';
import { EMPTY_POINT, SMALL_MAP } from './support/smallMap';
import { doubleTapPoint, dragFinger, flingFinger, pinchAround } from './support/touch';
import { waitForQueuedWrites } from './support/waitForQueuedWrites';

const PAN_END = { x: EMPTY_POINT.x + 60, y: EMPTY_POINT.y + 80 };

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page }) => {
  await launchApp(page, { data: SMALL_MAP });
  await getDotCenter(page, 'Sam Rivera');
});

test('a pan moves the map with the finger', async ({ page }) => {
  const start = await getDotCenter(page, 'Sam Rivera');

  await dragFinger(page, EMPTY_POINT, PAN_END);

  // The gesture's activation threshold absorbs the first points of the movement.
  await expectDotAt(page, 'Sam Rivera', { x: start.x + 60, y: start.y + 80 }, 25);
});

test('a fling carries the map further than the finger went', async ({ page }) => {
  const start = await getDotCenter(page, 'Sam Rivera');

  await flingFinger(page, EMPTY_POINT, { x: EMPTY_POINT.x, y: EMPTY_POINT.y + 120 });

  await expect
    .poll(async () => (await getDotCenter(page, 'Sam Rivera')).y)
    .toBeGreaterThan(start.y + 120);
});

test('panning cannot lose the map', async ({ page }) => {
  await dragFinger(page, { x: 380, y: 150 }, { x: 10, y: 700 });
  await dragFinger(page, { x: 380, y: 150 }, { x: 10, y: 700 });

  await expect(getNameLabel(page, 'Priya Nair')).toBeInViewport();
});

test('a pinch zooms about its focal point', async ({ page }) => {
  const focalPoint = await getDotCenter(page, 'Sam Rivera');

  await pinchAround(page, focalPoint, 60, 170);

  await expect.poll(() => getZoom(page)).toBeGreaterThan(1.5);
  await expectDotAt(page, 'Sam Rivera', focalPoint, 12);
});

test('a double tap on empty space doubles the zoom', async ({ page }) => {
  await doubleTapPoint(page, EMPTY_POINT);

  await expect.poll(() => getZoom(page)).toBe(2);
});

test('the fit button brings everyone back, at no more than 100%', async ({ page }) => {
  const start = await getDotCenter(page, 'Sam Rivera');
  await pinchAround(page, start, 60, 170);

  await tapButton(page, 'Fit to screen');

  await expect.poll(() => getZoom(page)).toBe(1);
  await expectDotAt(page, 'Sam Rivera', start);
});

test('the viewport survives a relaunch', async ({ page }) => {
  await dragFinger(page, EMPTY_POINT, PAN_END);
  const pannedCenter = await getDotCenter(page, 'Sam Rivera');
  await waitForQueuedWrites(page);

  await relaunchApp(page);

  await expectDotAt(page, 'Sam Rivera', pannedCenter);
});

test('the filter survives a relaunch', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Hobby' }).tap();
  await getDotCenter(page, 'Jon Berg');
  await waitForQueuedWrites(page);

  await relaunchApp(page);

  await expect.poll(() => listShownNames(page)).toEqual(['Jon Berg', 'Marta Kowal']);
});

test('a filter change fits its matches', async ({ page }) => {
  await pinchAround(page, await getDotCenter(page, 'Sam Rivera'), 60, 170);

  await page.getByRole('checkbox', { name: 'Hobby' }).tap();

  await expect(getNameLabel(page, 'Jon Berg')).toBeInViewport({ ratio: 1 });
});

test('a focus fits the connections above its sheet', async ({ page }) => {
  await focusPerson(page, 'Marta Kowal');

  const lowestDot = await getDotCenter(page, 'Jon Berg');

  const sheetHeading = await page.getByRole('heading', { name: 'Marta Kowal' }).boundingBox();
  expect(lowestDot.y).toBeLessThan(sheetHeading.y - 44);
});

test('closing a focus restores the earlier view', async ({ page }) => {
  await dragFinger(page, EMPTY_POINT, PAN_END);
  const pannedCenter = await getDotCenter(page, 'Sam Rivera');
  await focusPerson(page, 'Jon Berg');

  await tapButton(page, 'Close');

  await expectDotAt(page, 'Sam Rivera', pannedCenter);
});
