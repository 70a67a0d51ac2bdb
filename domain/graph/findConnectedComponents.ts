import type { Graph } from './buildGraph';

/**
 * Returns the node indexes of each component; an isolated node is a component of size 1.
 * Components are ordered by their lowest index, and list their nodes breadth-first from it.
 */
export function findConnectedComponents(adjacency: Graph['adjacency']): number[][] {
  const isVisited = new Uint8Array(adjacency.length);
  const components: number[][] = [];

  for (let root = 0; root < adjacency.length; root++) {
    if (isVisited[root]) continue;
    isVisited[root] = 1;
    const queue = [root];
    for (let head = 0; head < queue.length; head++) {
      const neighbors = adjacency[queue[head]];
      for (let index = 0; index < neighbors.length; index++) {
        const neighbor = neighbors[index];
        if (isVisited[neighbor]) continue;
        isVisited[neighbor] = 1;
        queue.push(neighbor);
      }
    }
    components.push(queue);
  }
  return components;
}
