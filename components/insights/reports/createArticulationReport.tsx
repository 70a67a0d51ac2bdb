import { formatPersonCount } from '../../../domain/formatting';
import { findSeparatedNodes } from '../../../domain/graph/findSeparatedNodes';
import type { NetworkAnalysis } from '../../../domain/insights/analyzeNetwork';
import { InsightPersonRow } from '../InsightPersonRow';
import { createPersonSet, type InsightReport } from '../insightReport';

export function createArticulationReport({
  graph,
  articulationPoints,
}: NetworkAnalysis): InsightReport {
  const { nodes, adjacency } = graph;
  const people = articulationPoints.map(({ nodeIndex }) => nodes[nodeIndex]);
  return {
    title: 'Key connectors',
    description: 'They hold a cluster together',
    emptyMessage: 'No cluster depends on a single person.',
    itemCount: people.length,
    renderRow: (index, { onPress }) => (
      <InsightPersonRow
        person={people[index]}
        subtitle={`The only link to ${formatPersonCount(articulationPoints[index].separatedCount)}`}
        onPress={onPress}
      />
    ),
    getItemSet(index) {
      const { nodeIndex } = articulationPoints[index];
      const separatedPeople = findSeparatedNodes(adjacency, nodeIndex).map((other) => nodes[other]);
      return createPersonSet(`Through ${people[index].name}`, [people[index], ...separatedPeople], {
        includesNeighbors: true,
      });
    },
    getCombinedSet: () => createPersonSet('Key connectors', people, { includesNeighbors: true }),
  };
}
