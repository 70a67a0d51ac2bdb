import type { Graph, GraphEdge } from './buildGraph';

/** `edges[i]` joins `nodeIndexes[i]` to `nodeIndexes[i + 1]`. */
export type GraphPath = { nodeIndexes: number[]; edges: GraphEdge[] };

const UNVISITED = -1;

/** Returns a path with the fewest edges, or null if there is none or an id is not in `graph`. */
export function findShortestPath(
  graph: Graph,
  sourceId: string,
  targetId: string,
): GraphPath | null {
  const source = graph.nodeIndexById.get(sourceId);
  const target = graph.nodeIndexById.get(targetId);
  if (source === undefined || target === undefined) return null;

  // The tree is rooted at the target, so following parents yields the path in forward order.
  const parents = buildBreadthFirstTree(graph.adjacency, target, source);
  if (parents[source] === UNVISITED) return null;

  const path: GraphPath = { nodeIndexes: [source], edges: [] };
  for (let node = source; node !== target; node = parents[node]) {
    path.nodeIndexes.push(parents[node]);
    path.edges.push(graph.incidentEdges[node][graph.adjacency[node].indexOf(parents[node])]);
  }
  return path;
}

/** Returns each node's parent in a search from `root` that stops once it has reached `goal`. */
function buildBreadthFirstTree(
  adjacency: Graph['adjacency'],
  root: number,
  goal: number,
): Int32Array {
  const parents = new Int32Array(adjacency.length).fill(UNVISITED);
  parents[root] = root;
  const queue = [root];
  for (let head = 0; head < queue.length && parents[goal] === UNVISITED; head++) {
    const neighbors = adjacency[queue[head]];
    for (let index = 0; index < neighbors.length; index++) {
      const neighbor = neighbors[index];
      if (parents[neighbor] !== UNVISITED) continue;
      parents[neighbor] = queue[head];
      queue.push(neighbor);
    }
  }
  return parents;
}
