import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { dotStyle } from '../../../constants/mapTheme';
import { closenessStyles } from '../../../constants/theme';
import type { ShapeLayer } from '../../../domain/map/batchShapes';
import type { Emphasis } from '../../../domain/map/drawing';
import { PATH_UNITS_PER_POINT } from '../../../domain/map/pathData';

type Props = { layer: ShapeLayer; emphasis: Emphasis };

export function DotLayer({ layer, emphasis }: Props): ReactNode {
  // For `opacity` on a group, Android would allocate another full bitmap.
  const opacity = emphasis === 'dimmed' ? dotStyle.dimmedOpacity : 1;
  return (
    <G transform={`scale(${1 / PATH_UNITS_PER_POINT})`}>
      {layer.dotBatches.map(({ closeness, radius, path }) => {
        const { fill, stroke, radius: fullRadius } = closenessStyles[closeness];
        return (
          <Path
            key={closeness}
            testID={`dots-${emphasis}`}
            d={path}
            fill={fill}
            fillOpacity={opacity}
            stroke={stroke}
            strokeOpacity={opacity}
            strokeWidth={dotStyle.strokeWidth * (radius / fullRadius) * PATH_UNITS_PER_POINT}
          />
        );
      })}
    </G>
  );
}
