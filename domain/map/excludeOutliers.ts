import { computeDistance } from '../layout/geometry';
import type { Point } from '../types';

const MAX_MEDIAN_RATIO = 2.5;

/** Leaves out the points beyond `minDistance` from `center` that far exceed the median distance. */
export function excludeOutliers<Item extends Point>(
  points: readonly Item[],
  center: Point,
  minDistance: number,
): Item[] {
  const distances = points.map((point) => computeDistance(point, center));
  const median = new Float64Array(distances).sort()[Math.floor(points.length / 2)];
  const maxDistance = Math.max(minDistance, median * MAX_MEDIAN_RATIO);
  return points.filter((_, index) => distances[index] <= maxDistance);
}
