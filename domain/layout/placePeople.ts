import type { Graph } from '../graph/buildGraph';
import type { Point } from '../types';
import { buildComponents, type Component } from './buildComponents';
import { placeComponents } from './placeComponents';
import { placeIndividually } from './placeIndividually';
import { createPlacement, getPlacedPoints, hasAnchor, type Placement } from './placement';
import { type Steps, visitInSteps } from './steps';

/** A component up to this size has no shape of its own worth keeping. */
const MAX_TRIVIAL_SIZE = 4;

/** Returns whether the placed people determine where `members` go more than their own links do. */
function isAttached(placement: Placement, members: readonly number[]): boolean {
  const anchoredCount = members.filter((member) => hasAnchor(placement, member)).length;
  if (members.length <= MAX_TRIVIAL_SIZE) return anchoredCount > 0;
  if (anchoredCount < members.length / 2) return false;

  const neighbors = members.flatMap((member) => placement.graph.adjacency[member]);
  const externalLinkCount = getPlacedPoints(placement, neighbors).length;
  const internalLinkCount = (neighbors.length - externalLinkCount) / 2;
  return internalLinkCount <= Math.max(externalLinkCount, members.length / 2);
}

/** Returns a point for each of `personIndexes`, clear of `savedPoints`, which is by person index. */
export function* placePeople(
  graph: Graph,
  personIndexes: readonly number[],
  savedPoints: readonly (Point | undefined)[],
): Steps<Point[]> {
  const placement = yield* createPlacement(graph, savedPoints);
  const attachedIndexes: number[] = [];
  const detachedComponents: Component[] = [];

  yield* visitInSteps(yield* buildComponents(graph, personIndexes), (component) => {
    const members = component.personIndexes;
    if (isAttached(placement, members)) members.forEach((member) => attachedIndexes.push(member));
    else detachedComponents.push(component);
    return members.length;
  });

  yield* placeIndividually(placement, attachedIndexes);
  yield* placeComponents(placement, detachedComponents);
  return getPlacedPoints(placement, personIndexes);
}
