import type { ReactNode } from 'react';

import { formatCount, formatPersonCount } from '../../domain/formatting';
import type { Graph } from '../../domain/graph/buildGraph';
import type { Cluster } from '../../domain/insights/findClusters';
import { AppText } from '../ui/AppText';
import { ClusterThumbnail } from './ClusterThumbnail';
import { DisclosureRow } from './DisclosureRow';
import type { InsightRowProps } from './insightReport';

type Props = InsightRowProps & { graph: Graph; cluster: Cluster };

export function ClusterRow({ onPress, ...thumbnailProps }: Props): ReactNode {
  const { name, nodeIndexes, edgeCount } = thumbnailProps.cluster;
  return (
    <DisclosureRow leading={<ClusterThumbnail {...thumbnailProps} />} onPress={onPress}>
      <AppText variant="heading" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="caption">
        {formatPersonCount(nodeIndexes.length)}, {formatCount(edgeCount, 'link')}
      </AppText>
    </DisclosureRow>
  );
}
