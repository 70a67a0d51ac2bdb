import { intersectsRect, type Rect } from './rect';

/** Finds overlaps among rectangles without comparing every pair. */
export type SpatialGrid = {
  insertRect(rect: Rect): void;
  hasOverlap(rect: Rect, ignoredRect?: Rect): boolean;
};

const CELL_SIZE = 64;
/** Larger than the number of columns in any scene. */
const ROW_STRIDE = 1024;

function listCellKeys({ x, y, width, height }: Rect): number[] {
  const firstColumn = Math.floor(x / CELL_SIZE);
  const keys: number[] = [];
  for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + height; row++) {
    for (let column = firstColumn; column * CELL_SIZE <= x + width; column++) {
      keys.push(row * ROW_STRIDE + column);
    }
  }
  return keys;
}

export function createSpatialGrid(): SpatialGrid {
  const cells = new Map<number, Rect[]>();
  return {
    insertRect(rect) {
      listCellKeys(rect).forEach((key) => {
        const cell = cells.get(key);
        if (cell) cell.push(rect);
        else cells.set(key, [rect]);
      });
    },
    hasOverlap(rect, ignoredRect) {
      const isOverlapping = (other: Rect): boolean =>
        other !== ignoredRect && intersectsRect(rect, other);
      return listCellKeys(rect).some((key) => cells.get(key)?.some(isOverlapping));
    },
  };
}
