import { computeDistance } from '../layout/geometry';
import type { Point } from '../types';

/** Points within this distance of the center fit on a phone at a readable zoom. */
const MIN_OUTLIER_DISTANCE = 1100;
const MAX_MEDIAN_RATIO = 2.5;

/** Leaves out the points so far from `center` that fitting them would squeeze the rest together. */
export function excludeOutliers<Item extends Point>(
  points: readonly Item[],
  center: Point,
): Item[] {
  const distances = points.map((point) => computeDistance(point, center));
  const sortedDistances = [...distances].sort((first, second) => first - second);
  const median = sortedDistances[Math.floor(points.length / 2)];
  const maxDistance = Math.max(MIN_OUTLIER_DISTANCE, median * MAX_MEDIAN_RATIO);
  return points.filter((_, index) => distances[index] <= maxDistance);
}
