import type { Graph, GraphEdge } from '../graph/buildGraph';
import type { Group, Positions } from '../types';
import type { Emphasis } from './drawing';
import { findGroupRegions } from './findGroupRegions';
import { isEdgeVisible, type NodeVisibility } from './mapFilter';
import type { MapFocus } from './mapFocus';
import type { MapLink, MapModel, MapNode } from './mapModel';
import { resolveFocus, type FocusedSubgraph } from './resolveFocus';

type ModelInput = {
  graph: Graph;
  positions: Positions;
  groups: readonly Group[];
  /** The result of the filter, indexed like `graph.nodes`. */
  visibilities: readonly NodeVisibility[];
  focus: MapFocus | null;
};

const MAX_UNCROWDED_COUNT = 300;
/** On a crowded map longer links are dimmed, or they would obscure every cluster that they cross. */
const LONG_LINK_LENGTH = 520;
/** People with at least this many connections rank equally. */
const MAX_RANKED_CONNECTION_COUNT = 99;
const MAX_CLOSENESS = 5;
/** In the label rank, one level of closeness counts as much as this many connections. */
const CLOSENESS_WEIGHT = 4;

/** Returns null for a hidden node. The focus overrides the filter. */
function getNodeEmphasis(
  index: number,
  visibility: NodeVisibility,
  focused: FocusedSubgraph | null,
): Emphasis | null {
  if (focused?.nodeIndexes.has(index)) {
    return focused.anchorIndexes.includes(index) ? 'highlighted' : 'normal';
  }
  if (visibility === 'hidden') return null;
  return focused || visibility === 'dimmed' ? 'dimmed' : 'normal';
}

/** Returns null for a hidden edge. */
function getEdgeEmphasis(
  edge: GraphEdge,
  visibilities: readonly NodeVisibility[],
  focused: FocusedSubgraph | null,
): Emphasis | null {
  if (focused?.edges.has(edge)) return 'highlighted';
  const source = visibilities[edge.sourceIndex];
  const target = visibilities[edge.targetIndex];
  if (source === 'matched' && target === 'matched') return focused ? 'dimmed' : 'normal';
  return isEdgeVisible(source, target) ? 'dimmed' : null;
}

function isLongLink(source: MapNode, target: MapNode): boolean {
  const deltaX = target.x - source.x;
  const deltaY = target.y - source.y;
  return deltaX * deltaX + deltaY * deltaY > LONG_LINK_LENGTH * LONG_LINK_LENGTH;
}

/** Ranks the people in focus first, then the others by closeness and connection count together. */
function getLabelRank({ emphasis, closeness, connectionCount }: MapNode): number {
  if (emphasis === 'highlighted') return 0;
  const closenessRank = (MAX_CLOSENESS - closeness) * CLOSENESS_WEIGHT;
  const connectionRank = Math.max(0, MAX_RANKED_CONNECTION_COUNT - connectionCount);
  return 1 + closenessRank + connectionRank;
}

/** A bucket sort: on Hermes, a comparison sort of thousands of nodes costs more than the scene. */
function sortByLabelRank(nodes: readonly (MapNode | null)[]): MapNode[] {
  const buckets: MapNode[][] = [];
  nodes.forEach((node) => {
    if (node) (buckets[getLabelRank(node)] ??= []).push(node);
  });
  return buckets.flat();
}

/** Applies the filter and the focus to the people who have a position. */
export function buildMapModel({
  graph,
  positions,
  groups,
  visibilities,
  focus,
}: ModelInput): MapModel {
  const focused = focus && resolveFocus(graph, focus);

  const nodesByIndex = graph.nodes.map((person, index): MapNode | null => {
    const emphasis = getNodeEmphasis(index, visibilities[index], focused);
    const position = positions[person.id];
    if (!emphasis || !position) return null;
    const { id, name, closeness, groupIds } = person;
    const { x, y } = position;
    const connectionCount = graph.adjacency[index].length;
    return { id, name, closeness, emphasis, x, y, index, connectionCount, groupIds };
  });

  const nodes = sortByLabelRank(nodesByIndex);
  const undimmedNodes = nodes.filter((node) => node.emphasis !== 'dimmed');
  const isCrowded = undimmedNodes.length > MAX_UNCROWDED_COUNT;

  const links: MapLink[] = [];
  graph.edges.forEach((edge) => {
    const source = nodesByIndex[edge.sourceIndex];
    const target = nodesByIndex[edge.targetIndex];
    if (!source || !target) return;
    let emphasis = getEdgeEmphasis(edge, visibilities, focused);
    if (!emphasis) return;
    if (isCrowded && emphasis === 'normal' && isLongLink(source, target)) emphasis = 'dimmed';
    const { id, label, labelSourcePersonId } = edge.connection;
    links.push({ id, label, isDirected: labelSourcePersonId !== null, emphasis, source, target });
  });

  return {
    nodes,
    links,
    regions: focused ? [] : findGroupRegions(undimmedNodes, groups),
    framedNodes: focused ? undimmedNodes : nodes,
    personCount: graph.nodes.length,
    hasFocus: focused !== null,
    isCrowded,
  };
}
