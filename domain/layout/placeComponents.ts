import { createRandom } from '../random';
import type { Component } from './buildComponents';
import {
  createSpiralSearch,
  findFreePosition,
  isSameSpiral,
  type SpiralSearch,
} from './findFreePosition';
import { addPoints, findCentralPoint, ORIGIN } from './geometry';
import { layOutComponent } from './layOutComponent';
import { getAnchorPoints, hasAnchor, type Placement, setPosition } from './placement';
import { PERSON_RADIUS } from './spacing';
import { scaleProgress, type Steps, visitInSteps } from './steps';

const SEED = 1;
/** Iterations times people. A small map is cheap and shows every flaw, so it iterates longer. */
const ITERATION_BUDGET = 10_000;
const MIN_ITERATION_COUNT = 20;
const MAX_ITERATION_COUNT = 200;
/** Up to this many people, components are packed tightly so that the map fits the screen. */
const MAX_COMPACT_PERSON_COUNT = 100;
const MAX_MARGIN_FACTOR = 2;
const ANCHOR_SAMPLE_SIZE = 50;

function computeIterationCount(personCount: number): number {
  const count = Math.round(ITERATION_BUDGET / personCount);
  return Math.max(MIN_ITERATION_COUNT, Math.min(MAX_ITERATION_COUNT, count));
}

/** Returns the radius that each member keeps free of other components. */
function computeMargin(componentSize: number, personCount: number): number {
  const mapFactor = Math.max(1, personCount / MAX_COMPACT_PERSON_COUNT);
  return PERSON_RADIUS * Math.min(Math.cbrt(componentSize), mapFactor, MAX_MARGIN_FACTOR);
}

/** Starts at the members' anchors, if any. A larger component or map is searched more coarsely. */
function createComponentSearch(placement: Placement, members: readonly number[]): SpiralSearch {
  const anchorPoints = members
    .filter((member) => hasAnchor(placement, member))
    .slice(0, ANCHOR_SAMPLE_SIZE)
    .flatMap((member) => getAnchorPoints(placement, member));
  return createSpiralSearch(
    anchorPoints.length > 0 ? findCentralPoint(anchorPoints) : placement.center,
    Math.max(40 * Math.sqrt(members.length), 2 * Math.sqrt(placement.points.length)),
  );
}

/** Lays out each component by itself, then moves it as a whole into the nearest free space. */
export function* placeComponents(placement: Placement, components: readonly Component[]): Steps {
  const random = createRandom(SEED);
  const personCount = components.reduce((sum, { personIndexes }) => sum + personIndexes.length, 0);
  const iterationCount = computeIterationCount(personCount);
  let search = createSpiralSearch(ORIGIN, 0);
  let progress = 0;

  for (const { personIndexes, nodes } of components) {
    const endProgress = progress + personIndexes.length / personCount;
    let offsets = [ORIGIN];
    if (personIndexes.length > 1) {
      const layoutSteps = layOutComponent(nodes, iterationCount, random);
      offsets = yield* scaleProgress(layoutSteps, progress, endProgress);
    }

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
