import type { Point } from '../types';
import {
  createSpiralSearch,
  findFreePosition,
  findFreePositionBefore,
  type SpiralSearch,
} from './findFreePosition';
import { findCentralPoint } from './geometry';
import { QUERY_COST } from './occupancyGrid';
import { getAnchorPoints, type Placement, setPosition } from './placement';
import { PERSON_RADIUS } from './spacing';
import { type Steps, visitInSteps } from './steps';

const SEARCH_SPACING = 110;
/** The candidates within about one and a half links of the anchor. */
const PREFERRED_CANDIDATE_COUNT = 16;
/** In a crowd, staying near the anchor matters most: only the dot must clear the others' discs. */
const FALLBACK_RADIUS = 0;

/**
 * Places each person at the free position nearest to their connections or group. A person without
 * an anchor is requeued, so each must be joined, through the others, to someone who has one.
 */
export function placeIndividually(placement: Placement, personIndexes: readonly number[]): Steps {
  const { grid } = placement;
  const searchesByAnchor = new Map<Point, { preferred: SpiralSearch; fallback: SpiralSearch }>();

  const queue = [...personIndexes];

  return visitInSteps(queue, (personIndex) => {
    const anchorPoints = getAnchorPoints(placement, personIndex);
    if (anchorPoints.length === 0) {
      queue.push(personIndex);
      return 1;
    }
    const anchor = findCentralPoint(anchorPoints);
    const searches = searchesByAnchor.get(anchor) ?? {
      preferred: createSpiralSearch(anchor, SEARCH_SPACING),
      fallback: createSpiralSearch(anchor, SEARCH_SPACING),
    };
    searchesByAnchor.set(anchor, searches);

    const { preferred, fallback } = searches;
    const startIndex = preferred.index + fallback.index;
    const point =
      findFreePositionBefore(grid, preferred, PERSON_RADIUS, PREFERRED_CANDIDATE_COUNT) ??
      findFreePosition(grid, fallback, FALLBACK_RADIUS);
    setPosition(placement, personIndex, point, PERSON_RADIUS);
    return (preferred.index + fallback.index - startIndex) * QUERY_COST;
  });
}
