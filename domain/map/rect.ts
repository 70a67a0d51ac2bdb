import type { Point, Size } from '../types';

/** `x` and `y` locate the top left corner. */
export type Rect = Point & Size;

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCenteredRect(x: number, y: number, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function createSquare({ x, y }: Point, halfSide: number): Rect {
  return { x: x - halfSide, y: y - halfSide, width: 2 * halfSide, height: 2 * halfSide };
}

/** Negative margins shrink `rect`. */
export function expandRect(rect: Rect, marginX: number, marginY = marginX): Rect {
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    width: rect.width + 2 * marginX,
    height: rect.height + 2 * marginY,
  };
}

/** Returns the bounding box of `points`, or an empty box at the origin if there are none. */
export function computeBounds(points: readonly Point[]): Rect {
  if (points.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let { x: minX, y: minY, x: maxX, y: maxY } = points[0];
  points.forEach(({ x, y }) => {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  });
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function computeOverlapArea(first: Rect, second: Rect): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = Math.max(0, right - Math.max(first.x, second.x));
  const height = Math.max(0, bottom - Math.max(first.y, second.y));
  return width * height;
}

/** A separating axis test on the two axes of `rect` and the normal of the segment. */
export function intersectsSegment(rect: Rect, start: Point, end: Point): boolean {
  const { x, y, width, height } = rect;
  if ((start.x < x && end.x < x) || (start.x > x + width && end.x > x + width)) return false;
  if ((start.y < y && end.y < y) || (start.y > y + height && end.y > y + height)) return false;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const centerOffset = (x + width / 2 - start.x) * deltaY - (y + height / 2 - start.y) * deltaX;
  return 2 * Math.abs(centerOffset) <= width * Math.abs(deltaY) + height * Math.abs(deltaX);
}
