import type { Graph } from '../graph/buildGraph';
import type { Positions } from '../types';
import { placePeople } from './placePeople';
import type { LayoutTask } from './runLayoutTask';
import { scaleProgress } from './steps';
import { toPositions } from './toPositions';

/**
 * Returns positions for exactly the people who are missing from `savedPositions`: near their
 * connections, else near their group, else in free space near the rest. With no saved positions,
 * this is a full layout.
 */
export function* placeNewPeople(graph: Graph, savedPositions: Positions): LayoutTask {
  const savedPoints = graph.nodes.map((person) => savedPositions[person.id]);
  const newIndexes = savedPoints.map((_, index) => index).filter((index) => !savedPoints[index]);
  if (newIndexes.length === 0) return {};

  const points = yield* scaleProgress(placePeople(graph, newIndexes, savedPoints), 0, 1);
  return toPositions(graph, newIndexes, points);
}
