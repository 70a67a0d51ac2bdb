import type { Page } from '@playwright/test';

import { LAYOUT_PROMPT_PENDING } from '../domain/deviceValues';
import { computeDistance } from '../domain/layout/geometry';
import { getVisibleText, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { expectDotAt, getDotCenter, getElementCenter, getNameLabel } from './support/map';
import { EMPTY_POINT, SMALL_MAP } from './support/smallMap';
import { dragFinger, longPressPoint, pinchAround, startTouch, tapPoint } from './support/touch';

async function addPerson(page: Page, name: string) {
  await tapButton(page, 'Add person');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await tapButton(page, 'Back');
}

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.describe('on a small map', () => {
  test.beforeEach(({ page }) => launchApp(page, { data: SMALL_MAP }));

  test('a screen reader gets the name, closeness and connection count', async ({ page }) => {
    await expect(getNameLabel(page, 'Sam Rivera')).toHaveAccessibleName(
      'Sam Rivera, Very close, 2 connections',
    );
  });

  test('a tap on a dot opens Person detail', async ({ page }) => {
    await tapPoint(page, await getDotCenter(page, 'Sam Rivera'));

    await expect(page).toHaveURL(/\/person\/sam/);
  });

  test('a tap on the end of a name opens Person detail', async ({ page }) => {
    await getNameLabel(page, 'Marta Kowal').tap({ position: { x: 3, y: 8 } });

    await expect(page).toHaveURL(/\/person\/marta/);
  });

  test('after Cancel on the long-press banner, a tap opens Person detail again', async ({
    page,
  }) => {
    await longPressPoint(page, await getDotCenter(page, 'Sam Rivera'));
    await tapButton(page, 'Cancel');

    await tapPoint(page, await getDotCenter(page, 'Jon Berg'));

    await expect(page).toHaveURL(/\/person\/jon/);
  });

  test('a line follows a dragged dot', async ({ page }) => {
    const marta = await getDotCenter(page, 'Marta Kowal');
    const expectedMidpoint = { x: (marta.x + EMPTY_POINT.x) / 2, y: (marta.y + EMPTY_POINT.y) / 2 };

    const touch = await startTouch(page, await getDotCenter(page, 'Jon Berg'));
    await touch.moveTo(EMPTY_POINT);

    // The line starts at the rim of the other dot, which shifts its middle by 5 points.
    const line = page.getByTestId('drag-line');
    await expect
      .poll(async () => computeDistance(await getElementCenter(line), expectedMidpoint))
      .toBeLessThan(6);
  });

  test('a drag that starts on the name beside a dot moves that person', async ({ page }) => {
    const { x, y } = await getDotCenter(page, 'Jon Berg');

    await dragFinger(page, { x, y: y + 18 }, { x, y: y - 82 });

    await expectDotAt(page, 'Jon Berg', { x, y: y - 100 });
  });

  test('a move can be undone', async ({ page }) => {
    const start = await getDotCenter(page, 'Jon Berg');
    await dragFinger(page, start, EMPTY_POINT);
    await expectDotAt(page, 'Jon Berg', EMPTY_POINT);

    await tapButton(page, 'Undo');

    await expectDotAt(page, 'Jon Berg', start);
  });

  test('"Tidy up" moves people, and can be undone', async ({ page }) => {
    const start = await getDotCenter(page, 'Jon Berg');

    await tapButton(page, 'Tidy up');
    await expect(getVisibleText(page, 'Tidied up 4 people')).toBeVisible();
    expect(await getDotCenter(page, 'Jon Berg')).not.toEqual(start);

    await tapButton(page, 'Undo');
    await expectDotAt(page, 'Jon Berg', start);
  });

  test('a new person is in view when the map is next shown', async ({ page }) => {
    await pinchAround(page, await getDotCenter(page, 'Jon Berg'), 40, 180);

    await addPerson(page, 'Ada Lin');

    await expect(getNameLabel(page, 'Ada Lin')).toBeInViewport({ ratio: 1 });
  });

  test('the map offers to show a new person whom the filter hides', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Work' }).tap();
    await addPerson(page, 'Ada Lin');

    await tapButton(page, 'Show all');

    await expect(getNameLabel(page, 'Ada Lin')).toBeInViewport();
  });
});

test('a position that could not be saved springs back, with a message', async ({ page }) => {
  await launchApp(page, { scenario: 'disk-full', data: SMALL_MAP });
  const start = await getDotCenter(page, 'Jon Berg');

  await dragFinger(page, start, EMPTY_POINT);

  await expect(getVisibleText(page, /^Your phone is out of space/)).toBeVisible();
  await expectDotAt(page, 'Jon Berg', start);
});

test('the offer to tidy up ends once it is accepted', async ({ page }) => {
  await launchApp(page, { data: SMALL_MAP, deviceValues: { [LAYOUT_PROMPT_PENDING.key]: true } });

  await tapButton(page, 'Tidy up now');

  await expect(getVisibleText(page, 'Tidied up 4 people')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tidy up now' })).toBeHidden();
});
