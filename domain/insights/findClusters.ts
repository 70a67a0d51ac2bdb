import type { Graph } from '../graph/buildGraph';
import type { Group, PersonSummary } from '../types';

export type Cluster = { name: string; nodeIndexes: readonly number[]; edgeCount: number };

const MIN_CLUSTER_SIZE = 3;

/** Returns the components of at least `MIN_CLUSTER_SIZE` nodes, the largest first. */
export function findClusters(
  graph: Graph,
  components: readonly (readonly number[])[],
  groups: readonly Group[],
): Cluster[] {
  const { nodes, adjacency } = graph;
  return components
    .filter((component) => component.length >= MIN_CLUSTER_SIZE)
    .sort((first, second) => second.length - first.length)
    .map((nodeIndexes) => {
      const members = nodeIndexes.map((index) => nodes[index]);
      const hubIndex = nodeIndexes.reduce((best, index) =>
        adjacency[index].length > adjacency[best].length ? index : best,
      );
      const degreeSum = nodeIndexes.reduce((sum, index) => sum + adjacency[index].length, 0);
      return {
        name: findMajorityGroup(members, groups)?.name ?? `Around ${nodes[hubIndex].name}`,
        nodeIndexes,
        edgeCount: degreeSum / 2,
      };
    });
}

/** Returns the largest group among `people`, if more than half of them belong to it. */
function findMajorityGroup(people: PersonSummary[], groups: readonly Group[]): Group | undefined {
  const memberCounts = new Map<string, number>();
  people.forEach(({ groupIds }) =>
    groupIds.forEach((groupId) => memberCounts.set(groupId, (memberCounts.get(groupId) ?? 0) + 1)),
  );
  const largestCount = Math.max(0, ...memberCounts.values());
  if (largestCount <= people.length / 2) return undefined;
  return groups.find((group) => memberCounts.get(group.id) === largestCount);
}
