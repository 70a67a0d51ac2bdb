import type { Graph } from '../graph/buildGraph';
import type { Group, PersonSummary } from '../types';

export type DisconnectedGroup = {
  group: Group;
  members: PersonSummary[];
  /** Whether a member is connected to a person who is in no group. */
  hasUngroupedNeighbor: boolean;
};

/**
 * Returns the non-empty groups with no edge to an outsider who belongs to another group. Those
 * with no outside edge at all come first.
 */
export function findDisconnectedGroups(
  { nodes, adjacency }: Graph,
  groups: readonly Group[],
): DisconnectedGroup[] {
  const memberIndexesByGroupId = new Map(groups.map((group): [string, number[]] => [group.id, []]));
  nodes.forEach(({ groupIds }, index) =>
    groupIds.forEach((groupId) => memberIndexesByGroupId.get(groupId)?.push(index)),
  );

  function hasNeighbor(indexes: number[], predicate: (groupIds: string[]) => boolean): boolean {
    return indexes.some((index) =>
      adjacency[index].some((other) => predicate(nodes[other].groupIds)),
    );
  }

  return groups
    .flatMap((group) => {
      const memberIndexes = memberIndexesByGroupId.get(group.id) ?? [];
      const hasNeighborInOtherGroup = hasNeighbor(
        memberIndexes,
        (groupIds) => groupIds.length > 0 && !groupIds.includes(group.id),
      );
      if (memberIndexes.length === 0 || hasNeighborInOtherGroup) return [];
      return {
        group,
        members: memberIndexes.map((index) => nodes[index]),
        hasUngroupedNeighbor: hasNeighbor(memberIndexes, (groupIds) => groupIds.length === 0),
      };
    })
    .sort(
      (first, second) => Number(first.hasUngroupedNeighbor) - Number(second.hasUngroupedNeighbor),
    );
}
