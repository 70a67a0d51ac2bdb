import { computeDistance } from '../../layout/geometry';
import type { Point } from '../../types';
import { containsPoint, type Rect } from '../rect';

/** A coarse raster of what labels may cover but preferably do not. */
export type CoverageRaster = {
  addPoint(point: Point, weight: number): void;
  /** Ignores a segment that has neither end within the raster's bounds. */
  addSegment(first: Point, second: Point, weight: number): void;
  sumCoverage(rect: Rect): number;
};

const CELL_SIZE = 8;

export function createCoverageRaster(bounds: Rect): CoverageRaster {
  const columnCount = Math.ceil(bounds.width / CELL_SIZE);
  const rowCount = Math.ceil(bounds.height / CELL_SIZE);
  const cells = new Uint16Array(columnCount * rowCount);
  const toColumn = (x: number): number => (x - bounds.x) / CELL_SIZE;
  const toRow = (y: number): number => (y - bounds.y) / CELL_SIZE;

  function traceSegment(start: Point, end: Point, weight: number): void {
    const length = computeDistance(start, end);
    const columnStep = (end.x - start.x) / length;
    const rowStep = (end.y - start.y) / length;
    let column = toColumn(start.x);
    let row = toRow(start.y);
    for (let distance = 0; distance < length; distance += CELL_SIZE) {
      if (column < 0 || column >= columnCount || row < 0 || row >= rowCount) return;
      cells[Math.floor(row) * columnCount + Math.floor(column)] += weight;
      column += columnStep;
      row += rowStep;
    }
  }

  return {
    addPoint({ x, y }, weight) {
      cells[Math.floor(toRow(y)) * columnCount + Math.floor(toColumn(x))] += weight;
    },
    addSegment(first, second, weight) {
      if (containsPoint(bounds, first)) traceSegment(first, second, weight);
      else if (containsPoint(bounds, second)) traceSegment(second, first, weight);
    },
    sumCoverage({ x, y, width, height }) {
      const startColumn = Math.max(0, Math.round(toColumn(x)));
      const endColumn = Math.min(columnCount, Math.round(toColumn(x + width)));
      const endRow = Math.min(rowCount, Math.round(toRow(y + height)));
      let sum = 0;
      for (let row = Math.max(0, Math.round(toRow(y))); row < endRow; row++) {
        for (let column = startColumn; column < endColumn; column++) {
          sum += cells[row * columnCount + column];
        }
      }
      return sum;
    },
  };
}
