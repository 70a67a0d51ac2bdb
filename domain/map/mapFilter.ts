import type { Graph } from '../graph/buildGraph';

/** A named selection of people, shown as a removable chip in the filter bar. */
export type PersonSet = {
  name: string;
  personIds: string[];
  /** Also shows the direct neighbors of `personIds`, dimmed, whatever the filter's own flag says. */
  includesNeighbors: boolean;
};

/** A person matches if they are in any selected group, have any selected tag, or are in the set. */
export type MapFilter = {
  groupIds: string[];
  tagIds: string[];
  personSet: PersonSet | null;
  /** Also shows the matches' direct neighbors, dimmed. */
  includesNeighbors: boolean;
};

export const EMPTY_MAP_FILTER: MapFilter = {
  groupIds: [],
  tagIds: [],
  personSet: null,
  includesNeighbors: false,
};

export type NodeVisibility = 'hidden' | 'dimmed' | 'matched';

export type MapFilterResult = {
  /** Indexed like `Graph.nodes`. */
  visibilities: readonly NodeVisibility[];
  matchedCount: number;
  dimmedCount: number;
};

/** Counts the selected groups and tags, and the person set. With none, everyone matches. */
export function countFilterCriteria({ groupIds, tagIds, personSet }: MapFilter): number {
  return groupIds.length + tagIds.length + (personSet === null ? 0 : 1);
}

export function isIncludingNeighbors({ includesNeighbors, personSet }: MapFilter): boolean {
  return includesNeighbors || personSet?.includesNeighbors === true;
}

export function applyMapFilter(graph: Graph, filter: MapFilter): MapFilterResult {
  const nodeCount = graph.nodes.length;
  const visibilities = new Array<NodeVisibility>(nodeCount);
  if (countFilterCriteria(filter) === 0) {
    return { visibilities: visibilities.fill('matched'), matchedCount: nodeCount, dimmedCount: 0 };
  }

  const matchedIndexes = findMatchedIndexes(graph, filter);
  visibilities.fill('hidden');
  matchedIndexes.forEach((nodeIndex) => {
    visibilities[nodeIndex] = 'matched';
  });

  let dimmedCount = 0;
  if (isIncludingNeighbors(filter)) {
    matchedIndexes.forEach((nodeIndex) => {
      graph.adjacency[nodeIndex].forEach((neighborIndex) => {
        if (visibilities[neighborIndex] !== 'hidden') return;
        visibilities[neighborIndex] = 'dimmed';
        dimmedCount += 1;
      });
    });
  }
  return { visibilities, matchedCount: matchedIndexes.length, dimmedCount };
}

/** An edge is visible if both of its ends are, unless both are dimmed. */
export function isEdgeVisible(source: NodeVisibility, target: NodeVisibility): boolean {
  if (source === 'hidden' || target === 'hidden') return false;
  return source === 'matched' || target === 'matched';
}

function findMatchedIndexes(graph: Graph, filter: MapFilter): number[] {
  const groupIds = new Set(filter.groupIds);
  const tagIds = new Set(filter.tagIds);
  const personIds = new Set(filter.personSet?.personIds);
  const isSelectedGroup = (groupId: string): boolean => groupIds.has(groupId);
  const isSelectedTag = (tagId: string): boolean => tagIds.has(tagId);

  const matchedIndexes: number[] = [];
  graph.nodes.forEach((person, nodeIndex) => {
    const isMatch =
      person.groupIds.some(isSelectedGroup) ||
      person.tagIds.some(isSelectedTag) ||
      personIds.has(person.id);
    if (isMatch) matchedIndexes.push(nodeIndex);
  });
  return matchedIndexes;
}
