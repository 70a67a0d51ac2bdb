import type { Point } from '../../types';
import type { Label, Region } from '../drawing';
import { containsPoint, createCenteredRect, expandRect } from '../rect';
import { chooseCandidate, type LabelSpace } from './labelSpace';
import { measureLabel } from './measureLabel';

/** Offsets from the center of a region in units of its radii, the upper ones first. */
const RIM_OFFSETS: Point[] = [0, -30, 30, -60, 60, 180, -140, 140, -90, 90].flatMap((degrees) =>
  [0.6, 0.9, 1.15, 1.4].map((distance) => ({
    x: distance * Math.sin((degrees * Math.PI) / 180),
    y: -distance * Math.cos((degrees * Math.PI) / 180),
  })),
);
/** On the upper rim if possible, because a name on the center hides a small group entirely. */
const OVERVIEW_OFFSETS: Point[] = [-1, -0.5, 0, 1].flatMap((y) =>
  [0, -0.7, 0.7].map((x) => ({ x, y })),
);
/** Reserves space for the names of the dots nearby. */
const RIM_MARGIN = 4;
/** Keeps the names from covering most of the far view. */
const OVERVIEW_MARGIN = 10;
/** A region whose center is more radii than this out of view would be named among non-members. */
const MAX_CENTER_OFFSET = 0.5;

/** With `isOverview`, the name lies on top of `region` instead of in free space around it. */
export function placeGroupName(
  region: Region,
  isOverview: boolean,
  space: LabelSpace,
  textScale: number,
): Label | null {
  const { id, name: text, color, radiusX, radiusY } = region;
  const nearbyArea = expandRect(
    space.visibleArea,
    radiusX * MAX_CENTER_OFFSET,
    radiusY * MAX_CENTER_OFFSET,
  );
  if (!containsPoint(nearbyArea, region)) return null;

  const margin = isOverview ? OVERVIEW_MARGIN : RIM_MARGIN;
  const { width, height } = measureLabel('group', text, textScale);
  const size = { width, height: height + 2 * margin };

  const choice = chooseCandidate(space, {
    container: space.labelArea,
    candidates: isOverview ? OVERVIEW_OFFSETS : RIM_OFFSETS,
    getRect: ({ x, y }) => createCenteredRect(region.x + x * radiusX, region.y + y * radiusY, size),
    acceptedCoverage: 0,
  });
  if (!choice) return null;

  const rect = expandRect(choice.rect, 0, -margin);
  return { kind: 'group', id, text, rect, color, isPill: isOverview || choice.coverage > 0 };
}
