import type { Point } from '../types';
import { clampPoint, computeDistance, ORIGIN } from './geometry';
import { isDiscFree, type OccupancyGrid } from './occupancyGrid';

/**
 * A search over a sunflower spiral, whose points cover the plane evenly from `center` outward and
 * form no rows. `index` is the next candidate, so a repeated search skips the rejected ones.
 */
export type SpiralSearch = { center: Point; spacing: number; aspectRatio: number; index: number };

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SINGLE_POINT = [ORIGIN];

export function createSpiralSearch(center: Point, spacing: number, aspectRatio = 1): SpiralSearch {
  return { center: clampPoint(center), spacing, aspectRatio, index: 0 };
}

export function isSameSpiral(first: SpiralSearch, second: SpiralSearch): boolean {
  return first.spacing === second.spacing && computeDistance(first.center, second.center) === 0;
}

function getSearchDistance({ spacing, index }: SpiralSearch): number {
  return (spacing / 2) * Math.sqrt(index);
}

function takeCandidate(search: SpiralSearch): Point {
  const distance = getSearchDistance(search);
  const angle = GOLDEN_ANGLE * search.index++;
  return {
    x: search.center.x + distance * Math.cos(angle),
    y: search.center.y + distance * Math.sin(angle) * search.aspectRatio,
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

/** Like `findFreePosition` for one disc, but returns null once `search` reaches `maxDistance`. */
export function findFreePositionBefore(
  grid: OccupancyGrid,
  search: SpiralSearch,
  radius: number,
  maxDistance: number,
): Point | null {
  while (getSearchDistance(search) < maxDistance) {
    const candidate = takeCandidate(search);
    if (isDiscFree(grid, candidate.x, candidate.y, radius)) return candidate;
  }
  return null;
}
