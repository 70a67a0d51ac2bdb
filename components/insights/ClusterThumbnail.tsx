import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { lineStyles } from '../../constants/mapTheme';
import { closenessStyles } from '../../constants/theme';
import type { Graph } from '../../domain/graph/buildGraph';
import { buildClusterThumbnail } from '../../domain/insights/buildClusterThumbnail';
import type { Cluster } from '../../domain/insights/findClusters';
import { PATH_UNITS_PER_POINT } from '../../domain/map/pathData';
import type { Positions } from '../../domain/types';

type Props = { graph: Graph; cluster: Cluster; positions: Positions };

const SIZE = 76;
const VIEW_BOX_SIZE = SIZE * PATH_UNITS_PER_POINT;
const LINE_WIDTH = 0.7 * PATH_UNITS_PER_POINT;

export function ClusterThumbnail({ graph, cluster, positions }: Props): ReactNode {
  const { linePaths, dotBatches } = useMemo(
    () => buildClusterThumbnail(graph, cluster, positions, SIZE),
    [graph, cluster, positions],
  );

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path
          d={linePaths.join('')}
          fill="none"
          stroke={lineStyles.normal.color}
          strokeOpacity={lineStyles.normal.opacity}
          strokeWidth={LINE_WIDTH}
        />
        {dotBatches.map(({ closeness, path }) => (
          <Path key={closeness} d={path} fill={closenessStyles[closeness].fill} />
        ))}
      </Svg>
    </View>
  );
}
