import type { Size } from '../../types';
import type { Dot, Label } from '../drawing';
import { containsRect, type Rect } from '../rect';
import {
  chooseCandidate,
  getContainer,
  measureCoveredDotArea,
  type Choice,
  type LabelSpace,
} from './labelSpace';
import { measureLabel } from './measureLabel';
import { ALL_SIDES, getNameRect, MAIN_SIDES, type Side } from './nameSides';
import { getShortName } from './shortenNames';

type Placement = { dot: Dot; choice: Choice<Side> };

export type NameOptions = {
  /**
   * A name without a free side displaces others, until that search has failed this many times.
   * The names for which it failed then overlap rims of dots or are truncated.
   */
  maxFailedSearchCount: number;
  /** This many of the first names cover small dots if they have no free side. */
  priorityCount: number;
};

/** One raster cell is a line that only grazes a corner of the label. */
const MAX_UNBACKED_COVERAGE = 1;
const TRUNCATED_NAME_LENGTH = 5;
/** A name that overlaps dots by less than this many square points covers only their rims. */
const MAX_RIM_AREA = 70;
const MAX_DISPLACEMENT_DEPTH = 3;

function toLabel({ dot, choice }: Placement): Label {
  const { id, name: text, emphasis } = dot;
  const { rect, candidate, coverage } = choice;
  const hasBacking = coverage > MAX_UNBACKED_COVERAGE;
  return { kind: 'name', id, text, rect, emphasis, align: candidate.align, hasBacking };
}

/**
 * Puts each name on the free side of its dot that the fewest lines cross, and reserves its box in
 * `space`. An earlier dot never loses its name to a later one.
 */
export function placeNames(
  dots: readonly Dot[],
  space: LabelSpace,
  textScale: number,
  { maxFailedSearchCount, priorityCount }: NameOptions,
): Label[] {
  const { occupied, raster } = space;
  const sides = maxFailedSearchCount > 0 ? ALL_SIDES : MAIN_SIDES;
  const placements = new Map<Rect, Placement>();
  const priorityDots = dots.slice(0, priorityCount);

  function addPlacement(dot: Dot, choice: Choice<Side>): void {
    occupied.insertRect(choice.rect);
    placements.set(choice.rect, { dot, choice });
  }

  /** Takes `side` if a single name overlaps it and that name can be placed elsewhere. */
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
    addPlacement(dot, choice);
    return true;
  }

  /** Takes the side on which the name covers the least of other dots, if below `maxCoveredArea`. */
  function tryCoveringDots(dot: Dot, size: Size, maxCoveredArea: number): boolean {
    let choice: Choice<Side> | null = null;
    let minArea = maxCoveredArea;
    for (const side of ALL_SIDES) {
      const rect = getNameRect(dot, size, side);
      const area = measureCoveredDotArea(space, rect, priorityDots);
      if (area >= minArea || !containsRect(getContainer(space, dot), rect)) continue;
      minArea = area;
      choice = { candidate: side, rect, coverage: Infinity };
    }
    if (choice) addPlacement(dot, choice);
    return choice !== null;
  }

  /** Tries the full name over the rims of dots, then the first name, then a truncated name. */
  function tryShorteningName(dot: Dot): boolean {
    if (tryCoveringDots(dot, measureLabel('name', dot.name, textScale), MAX_RIM_AREA)) return true;
    const shortenedDot = { ...dot, name: getShortName(dot.name) };
    const truncatedName = `${dot.name.slice(0, TRUNCATED_NAME_LENGTH)}…`;
    return [shortenedDot.name, truncatedName].some((text) => {
      const size = measureLabel('name', text, textScale);
      return (
        tryPlacingName(shortenedDot, size, MAX_DISPLACEMENT_DEPTH) ||
        tryCoveringDots(shortenedDot, size, MAX_RIM_AREA)
      );
    });
  }

  const unplacedDots: Dot[] = [];
  dots.forEach((dot) => {
    if (dot.name === '') return;
    const size = measureLabel('name', dot.name, textScale);
    const maxDepth = unplacedDots.length < maxFailedSearchCount ? MAX_DISPLACEMENT_DEPTH : 0;
    const isPlaced =
      tryPlacingName(dot, size, maxDepth) ||
      (priorityDots.includes(dot) && tryCoveringDots(dot, size, Infinity));
    if (!isPlaced) unplacedDots.push(dot);
  });
  unplacedDots.slice(0, maxFailedSearchCount).forEach(tryShorteningName);
  return Array.from(placements.values(), toLabel);
}
