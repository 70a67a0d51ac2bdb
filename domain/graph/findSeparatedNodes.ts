import type { Graph } from './buildGraph';
import { findConnectedComponents } from './findConnectedComponents';

/** Returns the nodes that removing `removedNode` separates from the largest remaining part. */
export function findSeparatedNodes(adjacency: Graph['adjacency'], removedNode: number): number[] {
  const formerNeighbors = new Set(adjacency[removedNode]);
  const remainingAdjacency = adjacency.map((neighbors, node) =>
    formerNeighbors.has(node) ? neighbors.filter((other) => other !== removedNode) : neighbors,
  );
  remainingAdjacency[removedNode] = [];

  return findConnectedComponents(remainingAdjacency)
    .filter((part) => part.some((node) => formerNeighbors.has(node)))
    .sort((first, second) => second.length - first.length)
    .slice(1)
    .flat();
}
