import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

type Props = { color: string; diameter: number; centerX: DimensionValue; centerY: DimensionValue };

/** Android allocates a bitmap the size of an `Svg`, so a small one is drawn and scaled up. */
const SVG_SIZE = 96;

export function RadialGlow({ color, diameter, centerX, centerY }: Props): ReactNode {
  const gradientId = useId();
  const placement = { left: centerX, top: centerY, transform: [{ scale: diameter / SVG_SIZE }] };
  return (
    <View style={[styles.glow, placement]}>
      <Svg width={SVG_SIZE} height={SVG_SIZE}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r={SVG_SIZE / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', margin: -SVG_SIZE / 2, pointerEvents: 'none' },
});
