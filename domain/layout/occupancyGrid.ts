import type { Point } from '../types';
import { type Steps, visitInSteps } from './steps';

type Disc = Point & { radius: number };

/** A spatial hash of the discs that are taken. */
export type OccupancyGrid = { discsByCell: Map<number, Disc[]>; maxRadius: number };

const CELL_SIZE = 200;
/** Cells this many rows apart share a key, which costs comparisons but not correctness. */
const ROW_COUNT = 4096;

/** The cost of one `isDiscFree` call, for `visitInSteps`. */
export const QUERY_COST = 10;

/** Truncates, because `Math.floor` is a native call on Hermes. Cell 0 is thus twice as wide. */
function getCellIndex(coordinate: number): number {
  return (coordinate / CELL_SIZE) | 0;
}

function getCellKey(column: number, row: number): number {
  return column * ROW_COUNT + row;
}

export function addDisc(grid: OccupancyGrid, { x, y }: Point, radius: number): void {
  const key = getCellKey(getCellIndex(x), getCellIndex(y));
  const discs = grid.discsByCell.get(key);
  if (discs) discs.push({ x, y, radius });
  else grid.discsByCell.set(key, [{ x, y, radius }]);
  if (radius > grid.maxRadius) grid.maxRadius = radius;
}

export function* buildOccupancyGrid(
  points: readonly Point[],
  radius: number,
): Steps<OccupancyGrid> {
  const grid: OccupancyGrid = { discsByCell: new Map(), maxRadius: 0 };
  yield* visitInSteps(points, (point) => {
    addDisc(grid, point, radius);
    return 1;
  });
  return grid;
}

function hasOverlap(discs: readonly Disc[], x: number, y: number, radius: number): boolean {
  for (let index = 0; index < discs.length; index++) {
    const disc = discs[index];
    const deltaX = disc.x - x;
    const deltaY = disc.y - y;
    const minDistance = radius + disc.radius;
    if (deltaX * deltaX + deltaY * deltaY < minDistance * minDistance) return true;
  }
  return false;
}

/** Returns whether a disc of `radius` at (`x`, `y`) would overlap no disc of `grid`. */
export function isDiscFree(grid: OccupancyGrid, x: number, y: number, radius: number): boolean {
  // Most queries find an overlap, usually in their own cell.
  const nearestDiscs = grid.discsByCell.get(getCellKey(getCellIndex(x), getCellIndex(y)));
  if (nearestDiscs && hasOverlap(nearestDiscs, x, y, radius)) return false;

  const range = radius + grid.maxRadius;
  const lastColumn = getCellIndex(x + range);
  const lastRow = getCellIndex(y + range);
  for (let column = getCellIndex(x - range); column <= lastColumn; column++) {
    for (let row = getCellIndex(y - range); row <= lastRow; row++) {
      const discs = grid.discsByCell.get(getCellKey(column, row));
      if (discs && hasOverlap(discs, x, y, radius)) return false;
    }
  }
  return true;
}
