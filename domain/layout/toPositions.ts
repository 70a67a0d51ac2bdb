import type { Graph } from '../graph/buildGraph';
import type { Point, Positions } from '../types';

/** Keys `points[i]` by the id of the person at `personIndexes[i]`. */
export function toPositions(
  graph: Graph,
  personIndexes: readonly number[],
  points: readonly Point[],
): Positions {
  const positions: Positions = {};
  personIndexes.forEach((personIndex, index) => {
    positions[graph.nodes[personIndex].id] = points[index];
  });
  return positions;
}
