import type { Point } from '../types';
import type { LayoutNode } from './layoutNode';
import { type Steps, visitInSteps } from './steps';

/** The width of a name. */
const CROWD_SPACING = 98;
const PAIR_SPACING = 150;

/**
 * Returns the people's positions, scaled so that the mean distance to the nearest person runs
 * from `PAIR_SPACING` for two people down to `CROWD_SPACING` for many.
 */
export function* normalizeSpacing(people: readonly LayoutNode[]): Steps<Point[]> {
  people.forEach((node) => (node.nearestDistance = Infinity));
  yield* visitInSteps(people, (node) => {
    const { x, y, nearbyNodes } = node;
    for (let index = 0; index < nearbyNodes.length; index++) {
      const other = nearbyNodes[index];
      const distance = Math.sqrt((other.x - x) * (other.x - x) + (other.y - y) * (other.y - y));
      if (distance < node.nearestDistance) node.nearestDistance = distance;
      if (distance < other.nearestDistance) other.nearestDistance = distance;
    }
    return nearbyNodes.length;
  });

  const distances = people.map((node) => node.nearestDistance).filter(Number.isFinite);
  const totalDistance = distances.reduce((sum, distance) => sum + distance, 0);
  const spacing = CROWD_SPACING + (PAIR_SPACING - CROWD_SPACING) * Math.sqrt(2 / people.length);
  const scale = totalDistance > 0 ? (spacing * distances.length) / totalDistance : 1;
  return people.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
}
