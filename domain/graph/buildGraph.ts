import type { ConnectionSummary, PersonSummary } from '../types';

/** If the connection's label is directed, `sourceIndex` is the label's subject. */
export type GraphEdge = { sourceIndex: number; targetIndex: number; connection: ConnectionSummary };

/** An undirected graph. Algorithms address a node by its index in `nodes`. */
export type Graph = {
  nodes: readonly PersonSummary[];
  edges: readonly GraphEdge[];
  nodeIndexById: ReadonlyMap<string, number>;
  /** The neighbors' indexes, per node. */
  adjacency: readonly (readonly number[])[];
  /** `incidentEdges[node][i]` joins `node` to `adjacency[node][i]`. */
  incidentEdges: readonly (readonly GraphEdge[])[];
};

/** Skips a connection whose endpoint is not in `people`, since the two lists load separately. */
export function buildGraph(
  people: readonly PersonSummary[],
  connections: readonly ConnectionSummary[],
): Graph {
  const nodeIndexById = new Map<string, number>();
  people.forEach((person, index) => nodeIndexById.set(person.id, index));
  const adjacency = people.map((): number[] => []);
  const incidentEdges = people.map((): GraphEdge[] => []);
  const edges: GraphEdge[] = [];

  connections.forEach((connection) => {
    const { personAId, personBId, labelSourcePersonId } = connection;
    const isReversed = labelSourcePersonId === personBId;
    const sourceIndex = nodeIndexById.get(isReversed ? personBId : personAId);
    const targetIndex = nodeIndexById.get(isReversed ? personAId : personBId);
    if (sourceIndex === undefined || targetIndex === undefined) return;

    const edge = { sourceIndex, targetIndex, connection };
    edges.push(edge);
    adjacency[sourceIndex].push(targetIndex);
    adjacency[targetIndex].push(sourceIndex);
    incidentEdges[sourceIndex].push(edge);
    incidentEdges[targetIndex].push(edge);
  });

  return { nodes: people, edges, nodeIndexById, adjacency, incidentEdges };
}
