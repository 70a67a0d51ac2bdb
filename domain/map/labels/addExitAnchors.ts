import type { Point } from '../../types';
import { getPointAlong, type Dot, type Line } from '../drawing';
import { containsPoint, expandRect, type Rect } from '../rect';

const EXIT_INSET = 14;

/** Returns the fraction of the way from `start`, inside `rect`, to `end` at which it leaves. */
function getExitFraction(rect: Rect, start: Point, end: Point): number {
  const distanceX = end.x > start.x ? rect.x + rect.width - start.x : start.x - rect.x;
  const distanceY = end.y > start.y ? rect.y + rect.height - start.y : start.y - rect.y;
  return Math.min(distanceX / Math.abs(end.x - start.x), distanceY / Math.abs(end.y - start.y));
}

/**
 * Returns the dots to label. Where a highlighted line leads out of view, the person at its far end
 * is named at the point where it leaves, by a dot without a radius.
 */
export function addExitAnchors(
  dots: readonly Dot[],
  lines: readonly Line[],
  visibleArea: Rect,
): Dot[] {
  const insetArea = expandRect(visibleArea, -EXIT_INSET);
  const anchorsById = new Map<string, Dot>();

  lines.forEach((line) => {
    if (line.link.emphasis !== 'highlighted') return;
    const outwardLine = containsPoint(insetArea, line.source)
      ? line
      : { ...line, source: line.target, target: line.source };
    const { source, target } = outwardLine;
    if (!containsPoint(insetArea, source) || containsPoint(visibleArea, target)) return;

    const exitPoint = getPointAlong(outwardLine, getExitFraction(insetArea, source, target));
    anchorsById.set(target.id, { ...target, ...exitPoint, radius: 0, name: `to ${target.name}` });
  });
  return [...dots.filter((dot) => !anchorsById.has(dot.id)), ...anchorsById.values()];
}
