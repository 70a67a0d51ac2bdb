import type { Graph } from '../graph/buildGraph';

/** Returns the people who share a group with `personId` and are not connected to them yet. */
export function suggestEndpointIds(graph: Graph, personId: string): string[] {
  const nodeIndex = graph.nodeIndexById.get(personId);
  if (nodeIndex === undefined) return [];
  const groupIds = new Set(graph.nodes[nodeIndex].groupIds);
  const excludedIndexes = new Set([nodeIndex, ...graph.adjacency[nodeIndex]]);
  return graph.nodes
    .filter(
      (person, index) =>
        !excludedIndexes.has(index) && person.groupIds.some((id) => groupIds.has(id)),
    )
    .map((person) => person.id);
}
