import type { Point } from '../types';
import { clampPoint, computeDistance, ORIGIN } from './geometry';
import { isDiscFree, type OccupancyGrid } from './occupancyGrid';

/**
 * A search over a sunflower spiral, whose points cover the plane evenly from `center` outward and
 * form no rows. `index` is the next candidate, so a repeated search skips the rejected ones.
 */
export type SpiralSearch = { center: Point; spacing: number; index: number };

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Height over width of the map's free area on a portrait phone. */
const ASPECT_RATIO = 1.45;
const SINGLE_POINT = [ORIGIN];

export function createSpiralSearch(center: Point, spacing: number): SpiralSearch {
  return { center: clampPoint(center), spacing, index: 0 };
}

export function isSameSpiral(first: SpiralSearch, second: SpiralSearch): boolean {
  return first.spacing === second.spacing && computeDistance(first.center, second.center) === 0;
}

function takeCandidate(search: SpiralSearch): Point {
  const distance = (search.spacing / 2) * Math.sqrt(search.index);
  const angle = GOLDEN_ANGLE * search.index++;
  return {
    x: search.center.x + distance * Math.cos(angle),
    y: search.center.y + distance * Math.sin(angle) * ASPECT_RATIO,
  };
}

/** Returns the next candidate at which discs of `radius` at all `offsets` from it are free. */
export function findFreePosition(
  grid: OccupancyGrid,
  search: SpiralSearch,
  radius: number,
  offsets: readonly Point[] = SINGLE_POINT,
): Point {
  let candidate = takeCandidate(search);
  const isFree = ({ x, y }: Point): boolean =>
    isDiscFree(grid, candidate.x + x, candidate.y + y, radius);
  while (!offsets.every(isFree)) candidate = takeCandidate(search);
  return candidate;
}

/** Like `findFreePosition` for one disc, but returns null once `search` reaches `endIndex`. */
export function findFreePositionBefore(
  grid: OccupancyGrid,
  search: SpiralSearch,
  radius: number,
  endIndex: number,
): Point | null {
  while (search.index < endIndex) {
    const candidate = takeCandidate(search);
    if (isDiscFree(grid, candidate.x, candidate.y, radius)) return candidate;
  }
  return null;
}
