import type { Point } from '../types';
import {
  createSpiralSearch,
  findFreePosition,
  findFreePositionBefore,
  type SpiralSearch,
} from './findFreePosition';
import { computeCentroid, computeDistance, findCentralPoint } from './geometry';
import { QUERY_COST } from './occupancyGrid';
import { getAnchorPoints, type Placement, setPosition } from './placement';
import { PERSON_RADIUS } from './spacing';
import { type Steps, visitInSteps } from './steps';

/** How far from the anchor to look for a position with the full `PERSON_RADIUS` around it. */
const MAX_PREFERRED_DISTANCE = 200;
/** In a crowd, staying near the anchor matters more than room for a link's label. */
const FALLBACK_RADIUS = 6;

/** Averages the central anchor and those near it; distant ones would pull toward empty space. */
function combineAnchors(anchorPoints: readonly Point[]): Point {
  const centralPoint = findCentralPoint(anchorPoints);
  return computeCentroid(
    anchorPoints.filter((point) => computeDistance(point, centralPoint) <= MAX_PREFERRED_DISTANCE),
  );
}

/**
 * Places each person at the free position nearest to their connections or group. A person without
 * an anchor is requeued, so each must be joined, through the others, to someone who has one.
 */
export function placeIndividually(placement: Placement, personIndexes: readonly number[]): Steps {
  const { grid, searchSpacing } = placement;
  const searchesByAnchor = new Map<string, { preferred: SpiralSearch; fallback: SpiralSearch }>();

  const queue = [...personIndexes];

  return visitInSteps(queue, (personIndex) => {
    const anchorPoints = getAnchorPoints(placement, personIndex);
    if (anchorPoints.length === 0) {
      queue.push(personIndex);
      return 1;
    }
    const anchor = combineAnchors(anchorPoints);
    const anchorKey = `${Math.round(anchor.x)},${Math.round(anchor.y)}`;
    const searches = searchesByAnchor.get(anchorKey) ?? {
      preferred: createSpiralSearch(anchor, searchSpacing),
      fallback: createSpiralSearch(anchor, searchSpacing),
    };
    searchesByAnchor.set(anchorKey, searches);

    const { preferred, fallback } = searches;
    const startIndex = preferred.index + fallback.index;
    const point =
      findFreePositionBefore(grid, preferred, PERSON_RADIUS, MAX_PREFERRED_DISTANCE) ??
      findFreePosition(grid, fallback, FALLBACK_RADIUS);
    setPosition(placement, personIndex, point, PERSON_RADIUS);
    return (preferred.index + fallback.index - startIndex) * QUERY_COST;
  });
}
