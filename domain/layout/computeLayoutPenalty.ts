import type { Point } from '../types';
import { computeDistance } from './geometry';
import { ASPECT_RATIO } from './spacing';
import { type Steps, visitInSteps } from './steps';

export type Segment = { start: Point; end: Point };

/** A line that passes closer than this to a dot appears to end there. */
const OCCLUSION_DISTANCE = 18;
/** Lets the size decide between layouts with few or no defects. */
const BASE_DEFECT_COUNT = 2;

/** Returns twice the signed area of the triangle that `point` forms with the segment. */
function computeCrossProduct({ start, end }: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function straddlesLine(line: Segment, { start, end }: Segment): boolean {
  return computeCrossProduct(line, start) * computeCrossProduct(line, end) < 0;
}

function countCrossings(segment: Segment, others: readonly Segment[]): number {
  return others.filter((other) => straddlesLine(segment, other) && straddlesLine(other, segment))
    .length;
}

function countOcclusions(segment: Segment, points: readonly Point[]): number {
  const length = computeDistance(segment.start, segment.end);
  return points.filter(
    (point) =>
      Math.abs(computeCrossProduct(segment, point)) < OCCLUSION_DISTANCE * length &&
      computeDistance(segment.start, point) < length &&
      computeDistance(segment.end, point) < length,
  ).length;
}

function computeRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/**
 * Rates a small layout in quadratic time; lower is better. The penalty grows with crossing lines,
 * with lines through dots, and with the area of the portrait frame that holds `points`.
 */
export function* computeLayoutPenalty(
  points: readonly Point[],
  segments: readonly Segment[],
): Steps<number> {
  let defectCount = BASE_DEFECT_COUNT;
  yield* visitInSteps(segments, (segment, index) => {
    defectCount += countCrossings(segment, segments.slice(0, index));
    defectCount += countOcclusions(segment, points);
    return index + points.length;
  });
  const width = computeRange(points.map((point) => point.x));
  const height = computeRange(points.map((point) => point.y));
  return defectCount * Math.max(width * ASPECT_RATIO, height) ** 2;
}
