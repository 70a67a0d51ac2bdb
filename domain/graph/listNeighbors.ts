import { compareNames } from '../collation';
import type { ConnectionSummary, PersonSummary } from '../types';
import type { Graph } from './buildGraph';

export type Neighbor = { person: PersonSummary; connection: ConnectionSummary };

/** Returns the people connected to `personId`: the closest first, then by name. */
export function listNeighbors(graph: Graph, personId: string): Neighbor[] {
  const node = graph.nodeIndexById.get(personId);
  if (node === undefined) return [];
  return graph.adjacency[node]
    .map((neighbor, index) => ({
      person: graph.nodes[neighbor],
      connection: graph.incidentEdges[node][index].connection,
    }))
    .sort(
      ({ person: first }, { person: second }) =>
        second.closeness - first.closeness || compareNames(first.name, second.name),
    );
}

/** Returns the people connected to both `firstId` and `secondId`, ordered as in `listNeighbors`. */
export function listMutualNeighbors(
  graph: Graph,
  firstId: string,
  secondId: string,
): PersonSummary[] {
  const secondNeighbors = new Set(listNeighbors(graph, secondId).map(({ person }) => person));
  return listNeighbors(graph, firstId)
    .map(({ person }) => person)
    .filter((person) => secondNeighbors.has(person));
}
