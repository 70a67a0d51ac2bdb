import type { NetworkAnalysis } from '../../../domain/insights/analyzeNetwork';
import type { Cluster } from '../../../domain/insights/findClusters';
import type { PersonSummary } from '../../../domain/types';
import { ClusterRow } from '../ClusterRow';
import { createPersonSet, type InsightReport } from '../insightReport';

export function createClusterReport({ graph, clusters }: NetworkAnalysis): InsightReport {
  function listMembers(cluster: Cluster): PersonSummary[] {
    return cluster.nodeIndexes.map((nodeIndex) => graph.nodes[nodeIndex]);
  }

  return {
    title: 'Clusters',
    description: 'Three or more, linked up',
    emptyMessage: 'None yet. Connect three people to see the first.',
    itemCount: clusters.length,
    renderRow: (index, props) => <ClusterRow graph={graph} cluster={clusters[index]} {...props} />,
    getItemSet: (index) => createPersonSet(clusters[index].name, listMembers(clusters[index])),
    getCombinedSet: () => createPersonSet('Clusters', clusters.flatMap(listMembers)),
  };
}
