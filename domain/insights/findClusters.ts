import type { Graph } from '../graph/buildGraph';
import type { Group, PersonSummary } from '../types';

export type Cluster = { name: string; nodeIndexes: readonly number[]; edgeCount: number };

const MIN_CLUSTER_SIZE = 3;

/**
 * Returns the components of at least `MIN_CLUSTER_SIZE` nodes, the largest first. A group names
 * only its largest cluster, so that two clusters of one group can be told apart.
 */
export function findClusters(
  graph: Graph,
  components: readonly (readonly number[])[],
  groups: readonly Group[],
): Cluster[] {
  const { nodes, adjacency } = graph;
  const unusedGroups = new Set(groups);

  function assignName(nodeIndexes: readonly number[]): string {
    const members = nodeIndexes.map((index) => nodes[index]);
    const group = findMajorityGroup(members, groups);
    if (group !== undefined && unusedGroups.has(group)) {
      unusedGroups.delete(group);
      return group.name;
    }
    const maxDegreeIndex = nodeIndexes.reduce((maxIndex, index) =>
      adjacency[index].length > adjacency[maxIndex].length ? index : maxIndex,
    );
    return `Around ${nodes[maxDegreeIndex].name}`;
  }

  return components
    .filter((component) => component.length >= MIN_CLUSTER_SIZE)
    .sort((first, second) => second.length - first.length)
    .map((nodeIndexes) => {
      const degreeSum = nodeIndexes.reduce((sum, index) => sum + adjacency[index].length, 0);
      return { name: assignName(nodeIndexes), nodeIndexes, edgeCount: degreeSum / 2 };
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
