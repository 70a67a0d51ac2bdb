import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { dotStyle, tintStyle } from '../../../constants/mapTheme';
import { closenessStyles, colors } from '../../../constants/theme';
import type { Shapes } from '../../../domain/map/batchShapes';
import { getOuterRadius, type Region } from '../../../domain/map/drawing';
import type { Rect } from '../../../domain/map/rect';
import { CLOSENESS_LEVELS } from '../../../domain/types';
import { DotLayer } from './DotLayer';
import { LineLayer } from './LineLayer';

type Props = { bounds: Rect; shapes: Shapes; regions: readonly Region[] };

type GlowGradientProps = { id: string; color: string; opacity: number };

function GlowGradient({ id, color, opacity }: GlowGradientProps): ReactNode {
  return (
    <RadialGradient id={id}>
      <Stop offset={0.15} stopColor={color} stopOpacity={opacity} />
      <Stop offset={0.62} stopColor={color} stopOpacity={opacity * 0.3} />
      <Stop offset={1} stopColor={color} stopOpacity={0} />
    </RadialGradient>
  );
}

/** Rounds out a narrow region, whose tint would otherwise read as a stripe. */
function getTintRadius(radius: number, otherRadius: number): number {
  return Math.max(radius, otherRadius * tintStyle.minAspectRatio) * tintStyle.radiusRatio;
}

/** Draws tints, lines, glows and dots into one `Svg` that covers `bounds` in its parent. */
export function ShapeCanvas({ bounds, shapes, regions }: Props): ReactNode {
  const idPrefix = useId();
  const { x, y, width, height } = bounds;
  const { layers, glowingDots, ringedDots } = shapes;
  const tintColors = [...new Set(regions.map((region) => region.color))];

  return (
    <View aria-hidden style={[styles.canvas, { left: x, top: y }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <Defs>
          {CLOSENESS_LEVELS.map((level) => (
            <GlowGradient
              key={level}
              id={`${idPrefix}glow${level}`}
              color={closenessStyles[level].fill}
              opacity={dotStyle.glowOpacity}
            />
          ))}
          {tintColors.map((color, index) => (
            <GlowGradient
              key={index}
              id={`${idPrefix}tint${index}`}
              color={color}
              opacity={tintStyle.opacity}
            />
          ))}
        </Defs>
        {regions.map((region) => (
          <Ellipse
            key={region.id}
            cx={region.x}
            cy={region.y}
            rx={getTintRadius(region.radiusX, region.radiusY)}
            ry={getTintRadius(region.radiusY, region.radiusX)}
            fill={`url(#${idPrefix}tint${tintColors.indexOf(region.color)})`}
            fillOpacity={Math.min(
              1,
              tintStyle.maxFullRadius / Math.max(region.radiusX, region.radiusY),
            )}
          />
        ))}
        <LineLayer layer={layers.dimmed} emphasis="dimmed" />
        <DotLayer layer={layers.dimmed} emphasis="dimmed" />
        <LineLayer layer={layers.normal} emphasis="normal" />
        <LineLayer layer={layers.highlighted} emphasis="highlighted" />
        {glowingDots.map((dot) => (
          <Circle
            key={dot.id}
            testID={`glow-${dot.id}`}
            cx={dot.x}
            cy={dot.y}
            r={dot.radius * dotStyle.glowRatio}
            fill={`url(#${idPrefix}glow${dot.closeness})`}
          />
        ))}
        {ringedDots.map((dot) => (
          <Circle
            key={dot.id}
            cx={dot.x}
            cy={dot.y}
            r={getOuterRadius(dot)}
            fill={colors.background}
            stroke={colors.accent}
            strokeWidth={dotStyle.ringWidth}
          />
        ))}
        <DotLayer layer={layers.normal} emphasis="normal" />
        <DotLayer layer={layers.highlighted} emphasis="highlighted" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
