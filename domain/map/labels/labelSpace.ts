import { getOuterRadius, type Dot, type Line } from '../drawing';
import { containsRect, createSquare, type Rect } from '../rect';
import { createSpatialGrid } from '../spatialGrid';
import { createCoverageRaster } from './coverageRaster';

/** Tracks which parts of a drawing are still free for labels. */
export type LabelSpace = {
  reserveRect(rect: Rect): void;
  reserveDot(dot: Dot): void;
  /**
   * Returns the free candidate that covers the fewest lines, the earliest one on a tie, or null if
   * none is free. With a `container`, only candidates inside it count. The search ends at the
   * first candidate within `acceptedCoverage`.
   */
  chooseCandidate<Candidate>(
    candidates: readonly Candidate[],
    getRect: (candidate: Candidate) => Rect,
    container: Rect | null,
    acceptedCoverage?: number,
  ): Choice<Candidate> | null;
};

type Choice<Candidate> = { candidate: Candidate; rect: Rect; coverage: number };

/** Covering a dimmed dot counts as much as covering this many raster cells of a line. */
const DIMMED_DOT_WEIGHT = 2;
/** Among more lines than this no side of a dot is free, so the rest are not traced. */
const MAX_TRACED_LINE_COUNT = 400;

export function createLabelSpace(
  bounds: Rect,
  dots: readonly Dot[],
  lines: readonly Line[],
): LabelSpace {
  const grid = createSpatialGrid();
  const raster = createCoverageRaster(bounds);
  const reserveDot = (dot: Dot): void => grid.insertRect(createSquare(dot, getOuterRadius(dot)));

  dots.forEach((dot) => {
    if (dot.emphasis === 'dimmed') raster.addPoint(dot, DIMMED_DOT_WEIGHT);
    else reserveDot(dot);
  });
  lines
    .slice(0, MAX_TRACED_LINE_COUNT)
    .forEach((line) => raster.addSegment(line.source, line.target));

  function chooseCandidate<Candidate>(
    candidates: readonly Candidate[],
    getRect: (candidate: Candidate) => Rect,
    container: Rect | null,
    acceptedCoverage = 0,
  ): Choice<Candidate> | null {
    let best: Choice<Candidate> | null = null;
    for (const candidate of candidates) {
      const rect = getRect(candidate);
      if (container && !containsRect(container, rect)) continue;
      const coverage = raster.sumCoverage(rect);
      if ((best && coverage >= best.coverage) || grid.hasOverlap(rect)) continue;
      best = { candidate, rect, coverage };
      if (coverage <= acceptedCoverage) break;
    }
    return best;
  }

  return { reserveRect: grid.insertRect, reserveDot, chooseCandidate };
}
