import type { Random } from '../random';
import type { Point } from '../types';
import { computeLayoutPenalty, type Segment } from './computeLayoutPenalty';
import { alignPrincipalAxis, ORIGIN } from './geometry';
import { layOutLevel } from './layOutLevel';
import type { LayoutNode } from './layoutNode';
import { normalizeSpacing } from './normalizeSpacing';
import { removeOverlaps } from './removeOverlaps';
import { scaleProgress, type Steps } from './steps';

type Effort = { iterationCount: number; attemptCount: number };

/** A small map is cheap to lay out and shows every defect, so it gets more effort. */
const EFFORT_TIERS = [
  { maxPersonCount: 16, iterationCount: 50, attemptCount: 6 },
  { maxPersonCount: 40, iterationCount: 50, attemptCount: 3 },
  { maxPersonCount: 100, iterationCount: 55, attemptCount: 2 },
];
const DEFAULT_EFFORT: Effort = { iterationCount: 20, attemptCount: 1 };
/** Above this, lines cross in any layout and rating the attempts costs more than making them. */
const MAX_RATED_LINK_COUNT = 400;

export function selectEffort(personCount: number): Effort {
  return EFFORT_TIERS.find((tier) => personCount <= tier.maxPersonCount) ?? DEFAULT_EFFORT;
}

/** Returns one segment per link among `people`, whose positions are `points`. */
function listSegments(people: readonly LayoutNode[], points: readonly Point[]): Segment[] {
  return people.flatMap((person, source) =>
    person.neighbors
      .map((neighbor) => people.indexOf(neighbor))
      .filter((target) => target > source)
      .map((target) => ({ start: points[source], end: points[target] })),
  );
}

/** Returns non-overlapping positions around the origin for the `nodes` that are not group hubs. */
export function* layOutComponent(
  nodes: readonly LayoutNode[],
  { iterationCount, attemptCount }: Effort,
  random: Random,
): Steps<Point[]> {
  const people = nodes.filter((node) => !node.isGroupHub);
  if (people.length === 1) return [ORIGIN];

  function* attemptLayout(): Steps<Point[]> {
    yield* layOutLevel(nodes, iterationCount, random);
    const points = yield* normalizeSpacing(people);
    // The long axis is vertical. Small components are tilted at random, so that they do not line up.
    const tilt = ((random() - 0.5) * Math.PI) / people.length;
    return yield* removeOverlaps(alignPrincipalAxis(points, Math.PI / 2 + tilt));
  }

  const linkCount = nodes.reduce((sum, node) => sum + node.neighbors.length, 0) / 2;
  if (attemptCount === 1 || linkCount > MAX_RATED_LINK_COUNT) return yield* attemptLayout();

  let bestPoints: Point[] = [];
  let minPenalty = Infinity;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const endProgress = (attempt + 1) / attemptCount;
    const points = yield* scaleProgress(attemptLayout(), attempt / attemptCount, endProgress);
    const penalty = yield* computeLayoutPenalty(points, listSegments(people, points));
    if (penalty >= minPenalty) continue;
    minPenalty = penalty;
    bestPoints = points;
  }
  return bestPoints;
}
