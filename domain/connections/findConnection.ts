import type { Graph } from '../graph/buildGraph';
import type { ConnectionSummary } from '../types';

/** Returns the connection that joins the two people, in either order, or null. */
export function findConnection(
  graph: Graph,
  firstId: string,
  secondId: string,
): ConnectionSummary | null {
  const firstIndex = graph.nodeIndexById.get(firstId);
  const secondIndex = graph.nodeIndexById.get(secondId);
  if (firstIndex === undefined || secondIndex === undefined) return null;
  const edgeIndex = graph.adjacency[firstIndex].indexOf(secondIndex);
  return edgeIndex === -1 ? null : graph.incidentEdges[firstIndex][edgeIndex].connection;
}
