import { addDays } from '../dates';
import type { Graph } from '../graph/buildGraph';
import { findArticulationPoints, type ArticulationPoint } from '../graph/findArticulationPoints';
import { findConnectedComponents } from '../graph/findConnectedComponents';
import { findOverduePeople, type OverduePerson } from '../overdue';
import type { Group, LocalDate } from '../types';
import { findClusters, type Cluster } from './findClusters';
import { findDisconnectedGroups, type DisconnectedGroup } from './findDisconnectedGroups';

type AnalysisInput = {
  graph: Graph;
  groups: readonly Group[];
  overdueDays: number;
  today: LocalDate;
};

export type NetworkAnalysis = Pick<AnalysisInput, 'graph' | 'overdueDays'> & {
  /** The number of people met within `overdueDays`. */
  recentlyMetCount: number;
  overduePeople: OverduePerson[];
  clusters: Cluster[];
  /** Sorted by `separatedCount`, descending. */
  articulationPoints: ArticulationPoint[];
  /** The nodes of degree 0. */
  isolatedIndexes: number[];
  /** The nodes of degree 1. */
  leafIndexes: number[];
  disconnectedGroups: DisconnectedGroup[];
};

export function analyzeNetwork({
  graph,
  groups,
  overdueDays,
  today,
}: AnalysisInput): NetworkAnalysis {
  const components = findConnectedComponents(graph.adjacency);
  const earliestRecentDate = addDays(today, -overdueDays);
  return {
    graph,
    overdueDays,
    recentlyMetCount: graph.nodes.filter(
      ({ lastMetDate }) => lastMetDate !== null && lastMetDate >= earliestRecentDate,
    ).length,
    overduePeople: findOverduePeople(graph.nodes, overdueDays, today),
    clusters: findClusters(graph, components, groups),
    articulationPoints: findArticulationPoints(graph.adjacency, components).sort(
      (first, second) => second.separatedCount - first.separatedCount,
    ),
    isolatedIndexes: findNodesOfDegree(graph, 0),
    leafIndexes: findNodesOfDegree(graph, 1),
    disconnectedGroups: findDisconnectedGroups(graph, groups),
  };
}

/** Returns node indexes, the closest people first. */
function findNodesOfDegree({ nodes, adjacency }: Graph, degree: number): number[] {
  return adjacency
    .map((_neighbors, index) => index)
    .filter((index) => adjacency[index].length === degree)
    .sort((first, second) => nodes[second].closeness - nodes[first].closeness);
}
