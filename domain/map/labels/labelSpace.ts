import type { Point } from '../../types';
import { getOuterRadius, type Dot, type Line } from '../drawing';
import {
  computeOverlapArea,
  containsPoint,
  containsRect,
  createSquare,
  expandRect,
  type Rect,
} from '../rect';
import { createSpatialGrid, type SpatialGrid } from '../spatialGrid';
import { createCoverageRaster, type CoverageRaster } from './coverageRaster';

/** The occupied and free areas of a drawing, for label placement. */
export type LabelSpace = {
  /** Dots, controls and labels. */
  occupied: SpatialGrid;
  /** The small dots in `occupied`, which a name of high priority may cover. */
  coverableDots: Map<Rect, Dot>;
  /** What a label preferably avoids: lines and dimmed dots. */
  raster: CoverageRaster;
  bounds: Rect;
  visibleArea: Rect;
  /** `visibleArea` without the margin that labels keep from its edges. */
  labelArea: Rect;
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
const MAX_COVERABLE_DOT_RADIUS = 7.5;

export function createLabelSpace(
  bounds: Rect,
  visibleArea: Rect,
  edgeMargin: number,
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
  const labelArea = expandRect(visibleArea, -edgeMargin);
  return { occupied, coverableDots: new Map(), raster, bounds, visibleArea, labelArea };
}

export function reserveDot(space: LabelSpace, dot: Dot): void {
  const radius = getOuterRadius(dot);
  const rect = createSquare(dot, radius + DOT_MARGIN);
  space.occupied.insertRect(rect);
  if (radius <= MAX_COVERABLE_DOT_RADIUS) space.coverableDots.set(rect, dot);
}

/**
 * Returns the area of small dots that `rect` covers, or infinity if it overlaps one of
 * `protectedDots` or anything but a small dot.
 */
export function measureCoveredDotArea(
  space: LabelSpace,
  rect: Rect,
  protectedDots: readonly Dot[],
): number {
  return space.occupied.listOverlaps(rect).reduce((area, other) => {
    const dot = space.coverableDots.get(other);
    return dot && !protectedDots.includes(dot) ? area + computeOverlapArea(rect, other) : Infinity;
  }, 0);
}

/** Returns the area that must contain a label: the label of something in view is wholly in view. */
export function getContainer(space: LabelSpace, anchor: Point): Rect {
  return containsPoint(space.visibleArea, anchor) ? space.labelArea : space.bounds;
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
