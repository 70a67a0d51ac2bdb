import type { Graph, GraphEdge } from '../graph/buildGraph';
import { findShortestPath } from '../graph/findShortestPath';
import type { MapFocus } from './mapFocus';

export type FocusedSubgraph = {
  /** The focused person, or both ends of the path. */
  anchorIndexes: number[];
  /** Includes `anchorIndexes`. */
  nodeIndexes: Set<number>;
  edges: Set<GraphEdge>;
};

/** Returns the part of `graph` that `focus` lights up, or null if one of its people is missing. */
export function resolveFocus(graph: Graph, focus: MapFocus): FocusedSubgraph | null {
  const anchorIds = focus.kind === 'person' ? [focus.personId] : [focus.sourceId, focus.targetId];
  const anchorIndexes = anchorIds.flatMap((id) => graph.nodeIndexById.get(id) ?? []);
  if (anchorIndexes.length < anchorIds.length) return null;

  const [firstIndex] = anchorIndexes;
  const subgraph =
    focus.kind === 'person'
      ? { nodeIndexes: graph.adjacency[firstIndex], edges: graph.incidentEdges[firstIndex] }
      : findShortestPath(graph, focus.sourceId, focus.targetId);
  return {
    anchorIndexes,
    nodeIndexes: new Set([...anchorIndexes, ...(subgraph?.nodeIndexes ?? [])]),
    edges: new Set(subgraph?.edges),
  };
}
