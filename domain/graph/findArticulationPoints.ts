import type { Graph } from './buildGraph';

export type ArticulationPoint = {
  nodeIndex: number;
  /** The nodes that removing this one separates from the largest remaining part of its component. */
  separatedCount: number;
};

/** Tarjan's algorithm. It keeps its own stack, so a long chain cannot overflow the call stack. */
export function findArticulationPoints(
  adjacency: Graph['adjacency'],
  components: readonly (readonly number[])[],
): ArticulationPoint[] {
  const nodeCount = adjacency.length;
  /** The depth in the search tree, from 1. Zero marks an unvisited node. */
  const depths = new Int32Array(nodeCount);
  /** The smallest depth that one edge from the node's subtree reaches. */
  const lowPoints = new Int32Array(nodeCount);
  const nextNeighborIndexes = new Int32Array(nodeCount);
  const subtreeSizes = new Int32Array(nodeCount).fill(1);
  /** The total and the largest size of the child subtrees that depend on the node. */
  const dependentCounts = new Int32Array(nodeCount);
  const largestDependentSizes = new Int32Array(nodeCount);

  function mergeSubtree(parent: number, child: number): void {
    subtreeSizes[parent] += subtreeSizes[child];
    lowPoints[parent] = Math.min(lowPoints[parent], lowPoints[child]);
    if (lowPoints[child] < depths[parent]) return;
    dependentCounts[parent] += subtreeSizes[child];
    largestDependentSizes[parent] = Math.max(largestDependentSizes[parent], subtreeSizes[child]);
  }

  function searchDepthFirst(root: number): void {
    const stack = [root];
    depths[root] = lowPoints[root] = 1;
    while (stack.length > 0) {
      const node = stack[stack.length - 1];
      if (nextNeighborIndexes[node] === adjacency[node].length) {
        stack.pop();
        if (node !== root) mergeSubtree(stack[stack.length - 1], node);
        continue;
      }
      const neighbor = adjacency[node][nextNeighborIndexes[node]++];
      if (depths[neighbor] === 0) {
        stack.push(neighbor);
        depths[neighbor] = lowPoints[neighbor] = stack.length;
      } else if (depths[neighbor] < lowPoints[node]) {
        lowPoints[node] = depths[neighbor];
      }
    }
  }

  return components.flatMap((component) => {
    searchDepthFirst(component[0]);
    const otherNodeCount = component.length - 1;
    return component
      .filter((nodeIndex) => dependentCounts[nodeIndex] > 0)
      .map((nodeIndex) => {
        const ancestorPartSize = otherNodeCount - dependentCounts[nodeIndex];
        const largestPartSize = Math.max(ancestorPartSize, largestDependentSizes[nodeIndex]);
        return { nodeIndex, separatedCount: otherNodeCount - largestPartSize };
      })
      .filter(({ separatedCount }) => separatedCount > 0);
  });
}
