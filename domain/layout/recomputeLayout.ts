import type { Graph } from '../graph/buildGraph';
import type { Point, Positions } from '../types';
import { clampPoint, computeCentroid, moveCentroidTo } from './geometry';
import { placePeople } from './placePeople';
import { removeOverlaps } from './removeOverlaps';
import type { LayoutTask } from './runLayoutTask';
import { scaleProgress } from './steps';
import { toPositions } from './toPositions';

/**
 * Returns fresh positions for exactly the people of `graph` in `personIds`. They are laid out by
 * the links and groups among them, centered where they were, and clear of everyone else.
 */
export function* recomputeLayout(
  graph: Graph,
  savedPositions: Positions,
  personIds: readonly string[],
): LayoutTask {
  const selectedIds = new Set(personIds);
  const personIndexes: number[] = [];
  const previousPoints: Point[] = [];
  const obstacles: Point[] = [];
  graph.nodes.forEach(({ id }, index) => {
    const isSelected = selectedIds.has(id);
    if (isSelected) personIndexes.push(index);
    if (savedPositions[id]) (isSelected ? previousPoints : obstacles).push(savedPositions[id]);
  });
  yield 0;

  const noSavedPoints = graph.nodes.map(() => undefined);
  const points = yield* scaleProgress(placePeople(graph, personIndexes, noSavedPoints), 0, 0.95);
  const centeredPoints = moveCentroidTo(points, clampPoint(computeCentroid(previousPoints)));
  const freePoints = yield* scaleProgress(removeOverlaps(centeredPoints, obstacles), 0.95, 1);
  return toPositions(graph, personIndexes, freePoints);
}
