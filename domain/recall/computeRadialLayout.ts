import type { Point } from '../types';

/** In points from the top left corner. Neighbors take the named points first, in order. */
export type RadialLayout = {
  height: number;
  center: Point;
  namedPoints: Point[];
  /** For small dots between the spokes. Neighbors beyond these are not drawn. */
  unnamedPoints: Point[];
  /** Whether the spokes leave room for full names and connection labels. */
  isSparse: boolean;
};

const MAX_NAMED_COUNT = 12;
/** Each ring holds one dot per gap between two spokes. */
const UNNAMED_RING_RADII = [0.66, 0.53, 0.4];
const RADIUS_Y = 98;
const MAX_RADIUS_X = 150;
/** The room for a dot and its name outside the ellipse. */
const PADDING = { x: 50, y: 46 };

// Offsets are in units of the ellipse's radii. A label pill needs a steep spoke or a very long one.
const ORIGIN = { x: 0, y: 0 };
const TOP = { x: 0, y: -1 };
const BOTTOM = { x: 0, y: 1 };
const TOP_CORNERS = [-1, 1].map((x) => ({ x, y: -0.84 }));
const BOTTOM_CORNERS = [-1, 1].map((x) => ({ x, y: 0.84 }));
/** Indexed by the number of neighbors. The spokes with the most room for a label come first. */
const SPARSE_OFFSETS: Point[][] = [
  [],
  [{ x: 1, y: 0 }],
  TOP_CORNERS,
  [...TOP_CORNERS, BOTTOM],
  [...TOP_CORNERS, ...BOTTOM_CORNERS],
  [...BOTTOM_CORNERS, ...TOP_CORNERS, TOP],
  [...BOTTOM_CORNERS, ...TOP_CORNERS, TOP, BOTTOM],
];

/** `turns` runs clockwise from 0 at the top to 1. */
function getPolarOffset(turns: number, radius: number): Point {
  const angle = 2 * Math.PI * turns;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function listNamedOffsets(count: number): Point[] {
  return (
    SPARSE_OFFSETS[count] ??
    Array.from({ length: count }, (_, index) => getPolarOffset(index / count, 1))
  );
}

function listUnnamedOffsets(count: number): Point[] {
  return UNNAMED_RING_RADII.flatMap((radius, ringIndex) => {
    const length = Math.min(MAX_NAMED_COUNT, count - ringIndex * MAX_NAMED_COUNT);
    return Array.from({ length }, (_, index) => {
      const gapIndex = Math.floor((index * MAX_NAMED_COUNT) / length);
      return getPolarOffset((gapIndex + 0.5) / MAX_NAMED_COUNT, radius);
    });
  });
}

export function computeRadialLayout(neighborCount: number, width: number): RadialLayout {
  const namedOffsets = listNamedOffsets(Math.min(neighborCount, MAX_NAMED_COUNT));
  const minY = Math.min(0, ...namedOffsets.map(({ y }) => y));
  const maxY = Math.max(0, ...namedOffsets.map(({ y }) => y));
  const radiusX = Math.min(MAX_RADIUS_X, width / 2 - PADDING.x);
  const toPoint = ({ x, y }: Point): Point => ({
    x: width / 2 + x * radiusX,
    y: PADDING.y + (y - minY) * RADIUS_Y,
  });

  return {
    height: Math.round((maxY - minY) * RADIUS_Y + 2 * PADDING.y),
    center: toPoint(neighborCount === 1 ? { x: -1, y: 0 } : ORIGIN),
    namedPoints: namedOffsets.map(toPoint),
    unnamedPoints: listUnnamedOffsets(neighborCount - namedOffsets.length).map(toPoint),
    isSparse: neighborCount < SPARSE_OFFSETS.length,
  };
}
