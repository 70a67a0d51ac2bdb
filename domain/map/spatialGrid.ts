import { intersectsRect, type Rect } from './rect';

/** Finds overlaps among rectangles without comparing every pair. */
export type SpatialGrid = {
  insertRect(rect: Rect): void;
  removeRect(rect: Rect): void;
  /** Returns one inserted rectangle that overlaps `rect`, or null if there is none. */
  findOverlap(rect: Rect, ignoredRect?: Rect): Rect | null;
  listOverlaps(rect: Rect): Rect[];
};

/** Cells have about the shape of a label. */
const CELL_WIDTH = 96;
const CELL_HEIGHT = 32;

/** The parts of a rectangle that lie outside `bounds` are ignored. */
export function createSpatialGrid(bounds: Rect): SpatialGrid {
  const columnCount = Math.ceil(bounds.width / CELL_WIDTH);
  const rowCount = Math.ceil(bounds.height / CELL_HEIGHT);
  const cells = Array.from({ length: columnCount * rowCount }, (): Rect[] => []);

  function listCells({ x, y, width, height }: Rect): Rect[][] {
    const startColumn = Math.max(0, Math.floor((x - bounds.x) / CELL_WIDTH));
    const startRow = Math.max(0, Math.floor((y - bounds.y) / CELL_HEIGHT));
    const endColumn = (x + width - bounds.x) / CELL_WIDTH;
    const endRow = (y + height - bounds.y) / CELL_HEIGHT;
    const touchedCells: Rect[][] = [];
    for (let row = startRow; row < endRow && row < rowCount; row++) {
      for (let column = startColumn; column < endColumn && column < columnCount; column++) {
        touchedCells.push(cells[row * columnCount + column]);
      }
    }
    return touchedCells;
  }

  return {
    insertRect: (rect) => listCells(rect).forEach((cell) => cell.push(rect)),
    removeRect: (rect) => listCells(rect).forEach((cell) => cell.splice(cell.indexOf(rect), 1)),
    findOverlap(rect, ignoredRect) {
      const touchedCells = listCells(rect);
      for (let cellIndex = 0; cellIndex < touchedCells.length; cellIndex++) {
        const cell = touchedCells[cellIndex];
        for (let index = 0; index < cell.length; index++) {
          const other = cell[index];
          if (other !== ignoredRect && intersectsRect(rect, other)) return other;
        }
      }
      return null;
    },
    listOverlaps(rect) {
      const overlaps: Rect[] = [];
      listCells(rect).forEach((cell) =>
        cell.forEach((other) => {
          if (intersectsRect(rect, other) && !overlaps.includes(other)) overlaps.push(other);
        }),
      );
      return overlaps;
    },
  };
}
