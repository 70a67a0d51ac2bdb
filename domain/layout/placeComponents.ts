import { createRandom } from '../random';
import type { Component } from './buildComponents';
import {
  createSpiralSearch,
  findFreePosition,
  isSameSpiral,
  type SpiralSearch,
} from './findFreePosition';
import { addPoints, findCentralPoint, ORIGIN } from './geometry';
import { layOutComponent, selectEffort } from './layOutComponent';
import { addDisc } from './occupancyGrid';
import { getAnchorPoints, hasAnchor, type Placement, setPosition } from './placement';
import { ASPECT_RATIO, PERSON_RADIUS } from './spacing';
import { scaleProgress, type Steps, visitInSteps } from './steps';

const SEED = 1;
/** Up to this many people, components are packed tightly so that the map fits the screen. */
const MAX_COMPACT_PERSON_COUNT = 100;
const MAX_MARGIN_FACTOR = 2;
const ANCHOR_SAMPLE_SIZE = 50;
/** Times the square root of a component's size, this is about a quarter of its width. */
const SEARCH_SPACING_FACTOR = 30;
/** On a map of up to this many people, a new component is not placed in line with two others. */
const MAX_NONCOLLINEAR_PERSON_COUNT = 6;

/** Returns the radius that each member keeps free of other components. */
function computeMargin(componentSize: number, personCount: number): number {
  const mapFactor = Math.max(1, personCount / MAX_COMPACT_PERSON_COUNT);
  return PERSON_RADIUS * Math.min(Math.cbrt(componentSize), mapFactor, MAX_MARGIN_FACTOR);
}

/** Starts at the members' anchors, if any. A larger component is searched more coarsely. */
function createComponentSearch(placement: Placement, members: readonly number[]): SpiralSearch {
  const anchorPoints = members
    .filter((member) => hasAnchor(placement, member))
    .slice(0, ANCHOR_SAMPLE_SIZE)
    .flatMap((member) => getAnchorPoints(placement, member));
  return createSpiralSearch(
    anchorPoints.length > 0 ? findCentralPoint(anchorPoints) : placement.center,
    Math.max(SEARCH_SPACING_FACTOR * Math.sqrt(members.length), placement.searchSpacing),
    ASPECT_RATIO,
  );
}

/** Reserves the extensions of each pair of placed people, where a later link would cross a dot. */
function reserveCollinearPoints({ grid, points }: Placement): void {
  const placedPoints = points.filter((point) => point !== undefined);
  for (const first of placedPoints) {
    for (const second of placedPoints) {
      addDisc(grid, { x: 2 * first.x - second.x, y: 2 * first.y - second.y }, 0);
    }
  }
}

/** Lays out each component by itself, then moves it as a whole into the nearest free space. */
export function* placeComponents(placement: Placement, components: readonly Component[]): Steps {
  const random = createRandom(SEED);
  const personCount = components.reduce((sum, { personIndexes }) => sum + personIndexes.length, 0);
  const effort = selectEffort(personCount);
  let search = createSpiralSearch(ORIGIN, 0);
  let progress = 0;
  if (placement.points.length <= MAX_NONCOLLINEAR_PERSON_COUNT) reserveCollinearPoints(placement);

  for (const { personIndexes, nodes } of components) {
    const endProgress = progress + personIndexes.length / personCount;
    const layoutSteps = layOutComponent(nodes, effort, random);
    const offsets = yield* scaleProgress(layoutSteps, progress, endProgress);

    const newSearch = createComponentSearch(placement, personIndexes);
    if (!isSameSpiral(search, newSearch)) search = newSearch;
    const margin = computeMargin(personIndexes.length, personCount);
    const position = findFreePosition(placement.grid, search, margin, offsets);
    yield* visitInSteps(personIndexes, (personIndex, index) => {
      setPosition(placement, personIndex, addPoints(position, offsets[index]), margin);
      return 1;
    });
    progress = endProgress;
    yield progress;
  }
}
