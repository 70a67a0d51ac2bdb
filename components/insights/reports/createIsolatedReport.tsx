import type { NetworkAnalysis } from '../../../domain/insights/analyzeNetwork';
import { InsightPersonRow } from '../InsightPersonRow';
import { createNeighborhoodSet, createPersonSet, type InsightReport } from '../insightReport';

export function createIsolatedReport({ graph, isolatedIndexes }: NetworkAnalysis): InsightReport {
  const people = isolatedIndexes.map((nodeIndex) => graph.nodes[nodeIndex]);
  return {
    title: 'Isolated',
    description: 'No connections yet',
    emptyMessage: 'Everyone is connected to someone.',
    itemCount: people.length,
    renderRow: (index, { onPress }) => (
      <InsightPersonRow person={people[index]} onPress={onPress} />
    ),
    getItemSet: (index) => createNeighborhoodSet(people[index]),
    getCombinedSet: () => createPersonSet('Isolated', people),
  };
}
