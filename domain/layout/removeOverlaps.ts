import type { Point } from '../types';
import { createSpiralSearch, findFreePosition } from './findFreePosition';
import { addDisc, buildOccupancyGrid, QUERY_COST } from './occupancyGrid';
import { MIN_RADIUS } from './spacing';
import { type Steps, visitInSteps } from './steps';

/** Moves each point to the nearest position clear of `obstacles` and of the points before it. */
export function* removeOverlaps(
  points: readonly Point[],
  obstacles: readonly Point[] = [],
): Steps<Point[]> {
  const grid = yield* buildOccupancyGrid(obstacles, MIN_RADIUS);
  const freePoints: Point[] = [];
  yield* visitInSteps(points, (point) => {
    const search = createSpiralSearch(point, MIN_RADIUS);
    const freePoint = findFreePosition(grid, search, MIN_RADIUS);
    addDisc(grid, freePoint, MIN_RADIUS);
    freePoints.push(freePoint);
    return search.index * QUERY_COST;
  });
  return freePoints;
}
