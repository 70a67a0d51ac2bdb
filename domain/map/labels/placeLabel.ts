import type { Point } from '../../types';
import {
  getOuterRadius,
  type Dot,
  type Label,
  type LabelAlignment,
  type Line,
  type Region,
} from '../drawing';
import { containsPoint, createCenteredRect, expandRect, type Rect } from '../rect';
import type { LabelSpace } from './labelSpace';
import { measureLabel } from './measureLabel';

export type LabelContext = { space: LabelSpace; visibleArea: Rect; textScale: number };

/** The direction from the dot to the label, and the label's shift in units of its own size. */
type Side = { direction: Point; shift: Point; align: LabelAlignment };

const NAME_SIDES: Side[] = [
  { direction: { x: 0, y: 1 }, shift: { x: 0, y: 0.5 }, align: 'center' },
  { direction: { x: 0, y: -1 }, shift: { x: 0, y: -0.5 }, align: 'center' },
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: 0 }, align: 'start' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: 0 }, align: 'end' },
  { direction: { x: -0.5, y: 1 }, shift: { x: 0.5, y: 0.5 }, align: 'start' },
  { direction: { x: 0.5, y: 1 }, shift: { x: -0.5, y: 0.5 }, align: 'end' },
  { direction: { x: -0.5, y: -1 }, shift: { x: 0.5, y: -0.5 }, align: 'start' },
  { direction: { x: 0.5, y: -1 }, shift: { x: -0.5, y: -0.5 }, align: 'end' },
];
const NAME_GAP = 2.5;

/** Positions along a line, from its source at 0 to its target at 1. */
const LINK_FRACTIONS = [0.5, 0.42, 0.58, 0.34, 0.66];
/** Keeps a pill clear of the arrow, and leaves some of its line in sight on both sides. */
const LINK_END_CLEARANCE = 11;
const LINK_MARGIN = 2;

/** Offsets from the center of a region in units of its radii, the upper ones first. */
const GROUP_OFFSETS: Point[] = [0.5, 0.85, 1.1, 1.35].flatMap((distance) =>
  [0, -30, 30, -60, 60, 180, -140, 140, -90, 90].map((degrees) => ({
    x: distance * Math.sin((degrees * Math.PI) / 180),
    y: -distance * Math.cos((degrees * Math.PI) / 180),
  })),
);
const GROUP_MARGIN = 4;
/** Vertical offsets from the center of a region, in label heights. */
const OVERLAY_OFFSETS = [0, -0.7, 0.7];

/** The label of something in view must be wholly in view. */
function getContainer({ visibleArea }: LabelContext, anchor: Point): Rect | null {
  return containsPoint(visibleArea, anchor) ? visibleArea : null;
}

export function placeName(dot: Dot, context: LabelContext): Label | null {
  if (dot.name === '') return null;
  const size = measureLabel('name', dot.name, context.textScale);
  const distance = getOuterRadius(dot) + NAME_GAP;
  const getRect = ({ direction, shift }: Side): Rect =>
    createCenteredRect(
      dot.x + direction.x * distance + shift.x * size.width,
      dot.y + direction.y * distance + shift.y * size.height,
      size,
    );
  const choice = context.space.chooseCandidate(NAME_SIDES, getRect, getContainer(context, dot));
  if (!choice) return null;

  const { id, name: text, emphasis } = dot;
  const { rect, candidate, coverage } = choice;
  return {
    kind: 'name',
    id,
    text,
    rect,
    emphasis,
    align: candidate.align,
    hasBacking: coverage > 0,
  };
}

export function placeLinkLabel(
  { source, target, link }: Line,
  context: LabelContext,
): Label | null {
  if (!link.label) return null;
  const size = measureLabel('link', link.label, context.textScale);
  const getPoint = (fraction: number): Point => ({
    x: source.x + (target.x - source.x) * fraction,
    y: source.y + (target.y - source.y) * fraction,
  });
  const isClearOf = (rect: Rect, dot: Dot): boolean =>
    !containsPoint(expandRect(rect, getOuterRadius(dot) + LINK_END_CLEARANCE), dot);
  const candidates = LINK_FRACTIONS.map(getPoint)
    .map(({ x, y }) => createCenteredRect(x, y, size))
    .filter((rect) => isClearOf(rect, source) && isClearOf(rect, target));

  const choice = context.space.chooseCandidate(
    candidates,
    (rect) => expandRect(rect, LINK_MARGIN),
    getContainer(context, getPoint(0.5)),
    Infinity,
  );
  if (!choice) return null;
  const { id, label: text, emphasis } = link;
  return { kind: 'link', id, text, rect: choice.candidate, emphasis };
}

/** `isOverlay` puts the name on the middle of the region instead of in free space around it. */
export function placeGroupName(
  region: Region,
  isOverlay: boolean,
  context: LabelContext,
): Label | null {
  const { id, name: text, color, radiusX, radiusY } = region;
  const size = measureLabel('group', text, context.textScale);
  const container = getContainer(context, region);
  const offsets = isOverlay
    ? OVERLAY_OFFSETS.map((offset) => ({ x: 0, y: offset * size.height }))
    : GROUP_OFFSETS.map(({ x, y }) => ({ x: x * radiusX, y: y * radiusY }));
  const getRect = ({ x, y }: Point): Rect =>
    expandRect(createCenteredRect(region.x + x, region.y + y, size), GROUP_MARGIN);

  const choice = context.space.chooseCandidate(offsets, getRect, container);
  if (!choice) return null;
  const rect = expandRect(choice.rect, -GROUP_MARGIN);
  return { kind: 'group', id, text, rect, color, hasBacking: isOverlay || choice.coverage > 0 };
}
