import type { Point } from '../../types';
import type { Label, Region } from '../drawing';
import { createCenteredRect, expandRect } from '../rect';
import { chooseCandidate, type LabelSpace } from './labelSpace';
import { measureLabel } from './measureLabel';

/** Offsets from the center of a region in units of its radii, the upper ones first. */
const RIM_OFFSETS: Point[] = [0, -30, 30, -60, 60, 180, -140, 140, -90, 90].flatMap((degrees) =>
  [0.6, 0.9, 1.15, 1.4].map((distance) => ({
    x: distance * Math.sin((degrees * Math.PI) / 180),
    y: -distance * Math.cos((degrees * Math.PI) / 180),
  })),
);
const CENTER_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: -0.5 },
  { x: 0, y: 0.5 },
  { x: -0.7, y: 0 },
  { x: 0.7, y: 0 },
];
/** Leaves room for the names of the dots nearby. */
const RIM_MARGIN = 4;
/** Keeps the names from papering over the far view. */
const CENTER_MARGIN = 10;

/** `isCentered` puts the name on the middle of `region` instead of in free space around it. */
export function placeGroupName(
  region: Region,
  isCentered: boolean,
  space: LabelSpace,
  textScale: number,
): Label | null {
  const { id, name: text, color, radiusX, radiusY } = region;
  const margin = isCentered ? CENTER_MARGIN : RIM_MARGIN;
  const { width, height } = measureLabel('group', text, textScale);
  const size = { width, height: height + 2 * margin };

  const choice = chooseCandidate(space, {
    container: space.visibleArea,
    candidates: isCentered ? CENTER_OFFSETS : RIM_OFFSETS,
    getRect: ({ x, y }) => createCenteredRect(region.x + x * radiusX, region.y + y * radiusY, size),
    acceptedCoverage: 0,
  });
  if (!choice) return null;

  const rect = expandRect(choice.rect, 0, -margin);
  return { kind: 'group', id, text, rect, color, isPill: isCentered || choice.coverage > 0 };
}
