import { addNeighbor, createLayoutNode, type LayoutNode } from './layoutNode';
import { type Steps, visitInSteps } from './steps';

const PASS_COUNT = 3;

/**
 * Adds the weight of each link of `node` to `linkWeights` at the neighbor's cluster index, and
 * appends the indexes that had no weight yet to `clusterIndexes`.
 */
function accumulateLinkWeights(
  { neighbors, weights }: LayoutNode,
  linkWeights: Float64Array,
  clusterIndexes: number[],
): void {
  for (let index = 0; index < neighbors.length; index++) {
    const { clusterIndex } = neighbors[index];
    if (linkWeights[clusterIndex] === 0) clusterIndexes.push(clusterIndex);
    linkWeights[clusterIndex] += weights[index];
  }
}

/** Louvain's local moving phase: each node joins the adjacent cluster that gains most modularity. */
function* assignClusters(nodes: readonly LayoutNode[]): Steps {
  nodes.forEach((node, index) => (node.clusterIndex = index));
  const clusterDegrees = nodes.map((node) => node.weightedDegree);
  const totalDegree = clusterDegrees.reduce((sum, degree) => sum + degree, 0);
  const linkWeights = new Float64Array(nodes.length);

  const moveToBestCluster = (node: LayoutNode): number => {
    const candidates: number[] = [];
    accumulateLinkWeights(node, linkWeights, candidates);
    clusterDegrees[node.clusterIndex] -= node.weightedDegree;
    const degreeShare = node.weightedDegree / totalDegree;
    let bestGain = linkWeights[node.clusterIndex] - clusterDegrees[node.clusterIndex] * degreeShare;
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index];
      const gain = linkWeights[candidate] - clusterDegrees[candidate] * degreeShare;
      linkWeights[candidate] = 0;
      if (gain <= bestGain) continue;
      bestGain = gain;
      node.clusterIndex = candidate;
    }
    clusterDegrees[node.clusterIndex] += node.weightedDegree;
    return node.neighbors.length + candidates.length;
  };
  for (let pass = 0; pass < PASS_COUNT; pass++) yield* visitInSteps(nodes, moveToBestCluster);
}

/** Returns the members of each non-empty cluster, and renumbers `clusterIndex` to match. */
function groupByCluster(nodes: readonly LayoutNode[]): LayoutNode[][] {
  const newIndexes = new Int32Array(nodes.length).fill(-1);
  const memberLists: LayoutNode[][] = [];
  nodes.forEach((node) => {
    if (newIndexes[node.clusterIndex] < 0) newIndexes[node.clusterIndex] = memberLists.push([]) - 1;
    node.clusterIndex = newIndexes[node.clusterIndex];
    memberLists[node.clusterIndex].push(node);
  });
  return memberLists;
}

/**
 * Merges each community of the connected `nodes` into one cluster, and sets every `clusterIndex`.
 * Clusters have no self-links, so a lone node always gains by merging and every level is smaller.
 */
export function* coarsenLevel(nodes: readonly LayoutNode[]): Steps<LayoutNode[]> {
  yield* assignClusters(nodes);
  const memberLists = groupByCluster(nodes);
  const clusters = memberLists.map((members) =>
    createLayoutNode(members.reduce((mass, member) => mass + member.mass, 0)),
  );

  const linkWeights = new Float64Array(clusters.length);
  yield* visitInSteps(memberLists, (members, source) => {
    const targets: number[] = [];
    members.forEach((member) => accumulateLinkWeights(member, linkWeights, targets));
    targets.forEach((target) => {
      if (target !== source) addNeighbor(clusters[source], clusters[target], linkWeights[target]);
      linkWeights[target] = 0;
    });
    return members.reduce((cost, member) => cost + member.neighbors.length, 0);
  });
  return clusters;
}
