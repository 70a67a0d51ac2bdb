import type { Point } from '../../types';
import { getOuterRadius, type Dot, type Line } from '../drawing';
import { containsPoint, containsRect, createSquare, type Rect } from '../rect';
import { createSpatialGrid } from '../spatialGrid';
import { createCoverageRaster } from './coverageRaster';

type Request<Candidate> = {
  /** What the label belongs to. If it is in view, the whole label must be. */
  anchor: Point;
  /** In descending preference. */
  candidates: readonly Candidate[];
  getRect(candidate: Candidate): Rect;
  /** The search ends at the first free candidate that covers no more than this. */
  acceptedCoverage: number;
};

type Choice<Candidate> = { candidate: Candidate; rect: Rect; coverage: number };

/** Tracks which parts of a drawing are still free for labels. */
export type LabelSpace = {
  reserveRect(rect: Rect): void;
  reserveDot(dot: Dot): void;
  /** Returns the free candidate that covers the least of lines and dimmed dots, or null. */
  chooseCandidate<Candidate>(request: Request<Candidate>): Choice<Candidate> | null;
};

/** The margin that every label keeps around a dot. */
export const DOT_MARGIN = 2;

/** Covering a dimmed dot counts as much as covering this many raster cells of a line. */
const DIMMED_DOT_WEIGHT = 2;
/** Among more lines than this no side of a dot is free, so the rest are not traced. */
const MAX_TRACED_LINE_COUNT = 400;

export function createLabelSpace(
  bounds: Rect,
  visibleArea: Rect,
  dots: readonly Dot[],
  lines: readonly Line[],
): LabelSpace {
  const grid = createSpatialGrid();
  const raster = createCoverageRaster(bounds);

  function reserveDot(dot: Dot): void {
    grid.insertRect(createSquare(dot, getOuterRadius(dot) + DOT_MARGIN));
  }

  function chooseCandidate<Candidate>(request: Request<Candidate>): Choice<Candidate> | null {
    const isInView = containsPoint(visibleArea, request.anchor);
    let best: Choice<Candidate> | null = null;
    for (const candidate of request.candidates) {
      const rect = request.getRect(candidate);
      if (isInView && !containsRect(visibleArea, rect)) continue;
      const coverage = raster.sumCoverage(rect);
      if ((best && coverage >= best.coverage) || grid.hasOverlap(rect)) continue;
      best = { candidate, rect, coverage };
      if (coverage <= request.acceptedCoverage) break;
    }
    return best;
  }

  dots.forEach((dot) => {
    if (dot.emphasis === 'dimmed') raster.addPoint(dot, DIMMED_DOT_WEIGHT);
    else reserveDot(dot);
  });
  lines
    .slice(0, MAX_TRACED_LINE_COUNT)
    .forEach((line) => raster.addSegment(line.source, line.target));
  return { reserveRect: grid.insertRect, reserveDot, chooseCandidate };
}
