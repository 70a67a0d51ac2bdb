import type { NetworkAnalysis } from '../../../domain/insights/analyzeNetwork';
import { InsightPersonRow } from '../InsightPersonRow';
import { createNeighborhoodSet, createPersonSet, type InsightReport } from '../insightReport';

export function createLeafReport({ graph, leafIndexes }: NetworkAnalysis): InsightReport {
  const { nodes, adjacency } = graph;
  const people = leafIndexes.map((nodeIndex) => nodes[nodeIndex]);
  return {
    title: 'Thin',
    description: 'One connection',
    emptyMessage: 'Nobody hangs by a single connection.',
    itemCount: people.length,
    renderRow(index, { onPress }) {
      const [neighborIndex] = adjacency[leafIndexes[index]];
      const subtitle = `Only knows ${nodes[neighborIndex].name}`;
      return <InsightPersonRow person={people[index]} subtitle={subtitle} onPress={onPress} />;
    },
    getItemSet: (index) => createNeighborhoodSet(people[index]),
    getCombinedSet: () => createPersonSet('Thin', people, { includesNeighbors: true }),
  };
}
