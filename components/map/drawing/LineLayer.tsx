import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { G, Path } from 'react-native-svg';

import { arrowStyle, lineStyles } from '../../../constants/mapTheme';
import type { ShapeLayer } from '../../../domain/map/batchShapes';
import type { Emphasis } from '../../../domain/map/drawing';
import { PATH_UNITS_PER_POINT } from '../../../domain/map/pathData';

type Props = { layer: ShapeLayer; emphasis: Emphasis };

export function LineLayer({ layer, emphasis }: Props): ReactNode {
  if (layer.lineCount === 0) return null;
  const { color, opacity, minOpacity, width, fullWidthCount } = lineStyles[emphasis];
  const idealWidth = width * Math.min(1, Math.sqrt(fullWidthCount / layer.lineCount));
  // A line of one physical pixel is the cheapest to rasterize. Below that, lines fade instead.
  const lineWidth = Math.max(idealWidth, 1 / PixelRatio.get());
  const lineOpacity = Math.max(minOpacity, (opacity * idealWidth) / lineWidth);

  return (
    <G transform={`scale(${1 / PATH_UNITS_PER_POINT})`} fill="none" stroke={color}>
      {layer.linePaths.map((path, index) => (
        <Path
          key={index}
          testID={`lines-${emphasis}`}
          d={path}
          strokeOpacity={lineOpacity}
          strokeWidth={lineWidth * PATH_UNITS_PER_POINT}
        />
      ))}
      {layer.arrowPath !== '' && (
        <Path
          testID="arrows"
          d={layer.arrowPath}
          strokeOpacity={Math.min(1, lineOpacity * arrowStyle.opacityRatio)}
          strokeWidth={lineWidth * PATH_UNITS_PER_POINT}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </G>
  );
}
