import type { Point, Size } from '../../types';
import { getOuterRadius, type Dot, type Label, type LabelAlignment } from '../drawing';
import { containsRect, createCenteredRect, type Rect } from '../rect';
import { chooseCandidate, getContainer, type Choice, type LabelSpace } from './labelSpace';
import { measureLabel } from './measureLabel';

/** The direction from the dot to the label, and the label's shift in units of its own size. */
type Side = { direction: Point; shift: Point; align: LabelAlignment };

type Placement = { dot: Dot; choice: Choice<Side> };

const MAIN_SIDES: Side[] = [
  { direction: { x: 0, y: 1 }, shift: { x: 0, y: 0.5 }, align: 'center' },
  { direction: { x: 0, y: -1 }, shift: { x: 0, y: -0.5 }, align: 'center' },
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: 0 }, align: 'start' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: 0 }, align: 'end' },
  { direction: { x: -0.6, y: 1 }, shift: { x: 0.5, y: 0.5 }, align: 'start' },
  { direction: { x: 0.6, y: 1 }, shift: { x: -0.5, y: 0.5 }, align: 'end' },
  { direction: { x: -0.6, y: -1 }, shift: { x: 0.5, y: -0.5 }, align: 'start' },
  { direction: { x: 0.6, y: -1 }, shift: { x: -0.5, y: -0.5 }, align: 'end' },
];
const ALL_SIDES: Side[] = [
  ...MAIN_SIDES,
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: 0.4 }, align: 'start' },
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: -0.4 }, align: 'start' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: 0.4 }, align: 'end' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: -0.4 }, align: 'end' },
];
const NAME_GAP = 2.5;
/** One raster cell is a line that only grazes a corner of the label. */
const MAX_UNBACKED_COVERAGE = 1;
const TRUNCATED_NAME_LENGTH = 5;
const MAX_DISPLACEMENT_DEPTH = 3;

function getNameRect(dot: Dot, size: Size, { direction, shift }: Side): Rect {
  const distance = getOuterRadius(dot) + NAME_GAP;
  return createCenteredRect(
    dot.x + direction.x * distance + shift.x * size.width,
    dot.y + direction.y * distance + shift.y * size.height,
    size,
  );
}

function toLabel({ dot, choice }: Placement): Label {
  const { id, name: text, emphasis } = dot;
  const { rect, candidate, coverage } = choice;
  const hasBacking = coverage > MAX_UNBACKED_COVERAGE;
  return { kind: 'name', id, text, rect, emphasis, align: candidate.align, hasBacking };
}

/**
 * Puts each name on the free side of its dot that the fewest lines cross, and occupies that room
 * in `space`. An earlier dot never loses its name to a later one. With `isThorough`, a name that
 * finds no room moves other names, or else is truncated.
 */
export function placeNames(
  dots: readonly Dot[],
  space: LabelSpace,
  textScale: number,
  isThorough: boolean,
): Label[] {
  const { occupied, raster } = space;
  const sides = isThorough ? ALL_SIDES : MAIN_SIDES;
  const placements = new Map<Rect, Placement>();

  /** Takes `side` if a single name is in the way and that name finds room elsewhere. */
  function tryDisplacingName(dot: Dot, size: Size, side: Side, depth: number): boolean {
    const rect = getNameRect(dot, size, side);
    const blockingRect = containsRect(getContainer(space, dot), rect) && occupied.findOverlap(rect);
    const blocker = blockingRect && placements.get(blockingRect);
    if (!blocker || occupied.findOverlap(rect, blockingRect)) return false;

    occupied.removeRect(blockingRect);
    occupied.insertRect(rect);
    if (!tryPlacingName(blocker.dot, blockingRect, depth - 1)) {
      occupied.removeRect(rect);
      occupied.insertRect(blockingRect);
      return false;
    }
    placements.delete(blockingRect);
    placements.set(rect, {
      dot,
      choice: { candidate: side, rect, coverage: raster.sumCoverage(rect) },
    });
    return true;
  }

  function tryPlacingName(dot: Dot, size: Size, depth: number): boolean {
    const getRect = (side: Side): Rect => getNameRect(dot, size, side);
    const choice = chooseCandidate(space, {
      container: getContainer(space, dot),
      candidates: sides,
      getRect,
      acceptedCoverage: 0,
    });
    if (!choice)
      return depth > 0 && sides.some((side) => tryDisplacingName(dot, size, side, depth));
    occupied.insertRect(choice.rect);
    placements.set(choice.rect, { dot, choice });
    return true;
  }

  const maxDepth = isThorough ? MAX_DISPLACEMENT_DEPTH : 0;
  const unplacedDots: Dot[] = [];
  dots.forEach((dot) => {
    const size = measureLabel('name', dot.name, textScale);
    if (dot.name !== '' && !tryPlacingName(dot, size, maxDepth)) unplacedDots.push(dot);
  });
  if (isThorough) {
    unplacedDots.forEach((dot) => {
      const truncatedName = `${dot.name.slice(0, TRUNCATED_NAME_LENGTH)}…`;
      tryPlacingName(dot, measureLabel('name', truncatedName, textScale), maxDepth);
    });
  }
  return Array.from(placements.values(), toLabel);
}
