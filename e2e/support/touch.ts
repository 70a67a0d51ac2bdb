import type { Page } from '@playwright/test';

import type { Point } from '../../domain/types';

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 900;
const EVENT_INTERVAL_SECONDS = 0.016;

/**
 * Puts one finger down at each point, as real touch events sent through the DevTools protocol. The
 * events carry evenly spaced timestamps, so their velocity does not depend on the machine's load.
 */
export async function startTouch(page: Page, ...startPoints: Point[]) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  let currentPoints = startPoints;

  function sendEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    timestamp += EVENT_INTERVAL_SECONDS;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  await sendEvent('touchStart', startPoints);
  return {
    async moveTo(...endPoints: Point[]) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + ((endPoints[index].x - x) * step) / MOVE_STEP_COUNT,
          y: y + ((endPoints[index].y - y) * step) / MOVE_STEP_COUNT,
        }));
        await sendEvent('touchMove', points);
      }
      currentPoints = endPoints;
    },
    endTouch: () => sendEvent('touchEnd', []),
  };
}

/** Covers the last points of the way slowly, so that the release leaves no momentum. */
export async function dragFinger(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: end.x - 6, y: end.y });
  await touch.moveTo({ x: end.x - 3, y: end.y });
  await touch.moveTo(end);
  await touch.endTouch();
}

export async function flingFinger(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.endTouch();
}

export function tapPoint(page: Page, { x, y }: Point) {
  return page.touchscreen.tap(x, y);
}

/** Sends all four events at once, so that a busy machine cannot stretch them into two taps. */
export async function doubleTapPoint(page: Page, { x, y }: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  await Promise.all([...sendTap(), ...sendTap()]);
}

export async function longPressPoint(page: Page, point: Point) {
  const touch = await startTouch(page, point);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.endTouch();
}

/** Moves two fingers, one on each side of `center`, from `startSpan` to `endSpan` points apart. */
export async function pinchAround(page: Page, center: Point, startSpan: number, endSpan: number) {
  const getFingers = (span: number) => [
    { x: center.x - span / 2, y: center.y },
    { x: center.x + span / 2, y: center.y },
  ];
  const touch = await startTouch(page, ...getFingers(startSpan));
  await touch.moveTo(...getFingers(endSpan));
  await touch.endTouch();
}
