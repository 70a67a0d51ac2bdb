import type { Point } from '../../types';
import { getOuterRadius, type Dot, type Line } from '../drawing';
import { containsPoint, containsRect, createSquare, type Rect } from '../rect';
import { createSpatialGrid, type SpatialGrid } from '../spatialGrid';
import { createCoverageRaster, type CoverageRaster } from './coverageRaster';

/** The room that is left for labels in a drawing. */
export type LabelSpace = {
  /** What no label may overlap: dots, controls and other labels. */
  occupied: SpatialGrid;
  /** What a label preferably avoids: lines and dimmed dots. */
  raster: CoverageRaster;
  bounds: Rect;
  visibleArea: Rect;
};

type Request<Candidate> = {
  /** The area that must contain the label. */
  container: Rect;
  /** In descending preference. */
  candidates: readonly Candidate[];
  getRect(candidate: Candidate): Rect;
  /** The search ends at the first free candidate that covers no more than this. */
  acceptedCoverage: number;
};

export type Choice<Candidate> = { candidate: Candidate; rect: Rect; coverage: number };

/** Among more lines than this no side of a dot is free of them, so none is traced. */
const MAX_TRACED_LINE_COUNT = 260;
const HIGHLIGHTED_LINE_WEIGHT = 2;
const DOT_MARGIN = 1;

export function getDotRect(dot: Dot): Rect {
  return createSquare(dot, getOuterRadius(dot) + DOT_MARGIN);
}

export function createLabelSpace(
  bounds: Rect,
  visibleArea: Rect,
  lines: readonly Line[],
): LabelSpace {
  const occupied = createSpatialGrid(bounds);
  const raster = createCoverageRaster(bounds);
  if (lines.length <= MAX_TRACED_LINE_COUNT) {
    lines.forEach(({ source, target, link }) =>
      raster.addSegment(
        source,
        target,
        link.emphasis === 'highlighted' ? HIGHLIGHTED_LINE_WEIGHT : 1,
      ),
    );
  }
  return { occupied, raster, bounds, visibleArea };
}

/** Returns the area that must contain a label: the label of something in view is wholly in view. */
export function getContainer(space: LabelSpace, anchor: Point): Rect {
  return containsPoint(space.visibleArea, anchor) ? space.visibleArea : space.bounds;
}

/** Returns the free candidate that covers the least of the raster, or null if none is free. */
export function chooseCandidate<Candidate>(
  space: LabelSpace,
  request: Request<Candidate>,
): Choice<Candidate> | null {
  let best: Choice<Candidate> | null = null;
  for (const candidate of request.candidates) {
    const rect = request.getRect(candidate);
    if (!containsRect(request.container, rect) || space.occupied.findOverlap(rect)) continue;
    const coverage = space.raster.sumCoverage(rect);
    if (!best || coverage < best.coverage) best = { candidate, rect, coverage };
    if (coverage <= request.acceptedCoverage) break;
  }
  return best;
}
