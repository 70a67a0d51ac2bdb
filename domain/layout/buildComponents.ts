import type { Graph } from '../graph/buildGraph';
import { findConnectedComponents } from '../graph/findConnectedComponents';
import { addNeighbor, createLayoutNode, type LayoutNode } from './layoutNode';
import { type Steps, visitInSteps } from './steps';

/** People who are joined by connections or shared groups. */
export type Component = {
  /** Indexes into `Graph.nodes`, in the order of the `nodes` that are not group hubs. */
  personIndexes: number[];
  nodes: LayoutNode[];
};

const MEMBERSHIP_WEIGHT = 0.4;
const COMMON_NEIGHBOR_WEIGHT = 1.5;

/** Returns the subgraph induced by `personIndexes`, in their order, followed by the group hubs. */
function* buildAdjacency(graph: Graph, personIndexes: readonly number[]): Steps<number[][]> {
  const subgraphIndexes = new Int32Array(graph.nodes.length).fill(-1);
  personIndexes.forEach((personIndex, index) => (subgraphIndexes[personIndex] = index));
  const adjacency = personIndexes.map((): number[] => []);
  const hubIndexByGroupId = new Map<string, number>();

  yield* visitInSteps(personIndexes, (personIndex, index) => {
    const neighbors = graph.adjacency[personIndex];
    const { groupIds } = graph.nodes[personIndex];
    neighbors.forEach((neighbor) => {
      if (subgraphIndexes[neighbor] >= 0) adjacency[index].push(subgraphIndexes[neighbor]);
    });
    groupIds.forEach((groupId) => {
      const hubIndex = hubIndexByGroupId.get(groupId) ?? adjacency.push([]) - 1;
      hubIndexByGroupId.set(groupId, hubIndex);
      adjacency[hubIndex].push(index);
      adjacency[index].push(hubIndex);
    });
    return neighbors.length + groupIds.length;
  });
  return adjacency;
}

/** Weights each link by its endpoints' common neighbors, so links between communities are weak. */
function* addWeightedLinks(nodes: readonly LayoutNode[], adjacency: readonly number[][]): Steps {
  const lastAdjacentSource = new Int32Array(nodes.length).fill(-1);

  yield* visitInSteps(adjacency, (targets, source) => {
    let cost = targets.length;
    targets.forEach((target) => (lastAdjacentSource[target] = source));
    targets.forEach((target) => {
      const candidates = adjacency[target];
      // Each link is handled from its endpoint of higher degree, which scans the shorter list.
      if ((candidates.length - targets.length || target - source) > 0) return;
      let commonCount = 0;
      for (let index = 0; index < candidates.length; index++) {
        if (lastAdjacentSource[candidates[index]] === source) commonCount++;
      }
      const isMembership = nodes[source].isGroupHub || nodes[target].isGroupHub;
      const weight = isMembership
        ? MEMBERSHIP_WEIGHT
        : (1 + COMMON_NEIGHBOR_WEIGHT * commonCount) / Math.sqrt(targets.length);
      addNeighbor(nodes[source], nodes[target], weight);
      addNeighbor(nodes[target], nodes[source], weight);
      cost += candidates.length;
    });
    return cost;
  });
}

/** Returns the components that the people at `personIndexes` form among themselves, largest first. */
export function* buildComponents(
  graph: Graph,
  personIndexes: readonly number[],
): Steps<Component[]> {
  const personCount = personIndexes.length;
  const adjacency = yield* buildAdjacency(graph, personIndexes);
  const nodes: LayoutNode[] = [];
  yield* visitInSteps(adjacency, (_, index) => {
    nodes.push(createLayoutNode(1, index >= personCount));
    return 1;
  });
  yield* addWeightedLinks(nodes, adjacency);

  const components: Component[] = [];
  yield* visitInSteps(findConnectedComponents(adjacency), (indexes) => {
    components.push({
      personIndexes: indexes
        .filter((index) => index < personCount)
        .map((index) => personIndexes[index]),
      nodes: indexes.map((index) => nodes[index]),
    });
    return indexes.length;
  });
  return components.sort(
    ({ personIndexes: first }, { personIndexes: second }) =>
      second.length - first.length || first[0] - second[0],
  );
}
