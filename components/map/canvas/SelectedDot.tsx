import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DOT_SPRING, dotStyle } from '../../../constants/mapTheme';
import { closenessStyles, colors, durations, radii } from '../../../constants/theme';
import { getOuterRadius, type Dot } from '../../../domain/map/drawing';

type Props = { dot: Dot; hasRing?: boolean };

/** Only a focused dot has room reserved for its ring; any other ring must stop short of the name. */
const MIN_RING_RATIO = 1.48;
const RIPPLE_GROWTH = 3;
const RIPPLE_TIMING = { duration: 2 * durations.slow, easing: Easing.out(Easing.quad) };

function getCircleStyle({ x, y }: Dot, radius: number): ViewStyle {
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

/** Draws `dot` as a view. On mount it springs to its selected size and sends out one ripple. */
export function SelectedDot({ dot, hasRing }: Props): ReactNode {
  const scale = useSharedValue(1);
  const rippleProgress = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(dotStyle.selectedScale, DOT_SPRING));
    rippleProgress.set(withTiming(1, RIPPLE_TIMING));
  }, [scale, rippleProgress]);

  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - rippleProgress.get(),
    transform: [{ scale: 1 + RIPPLE_GROWTH * rippleProgress.get() }],
  }));

  const { fill, stroke } = closenessStyles[dot.closeness];
  const circleStyle = { ...getCircleStyle(dot, dot.radius), borderColor: stroke };
  const ringRadius =
    Math.max(getOuterRadius(dot), dot.radius * MIN_RING_RATIO) + dotStyle.ringWidth / 2;
  return (
    <>
      {hasRing && <View style={[styles.circle, styles.ring, getCircleStyle(dot, ringRadius)]} />}
      <Animated.View style={[styles.circle, circleStyle, rippleStyle]} />
      <Animated.View
        testID="selected-dot"
        style={[styles.circle, circleStyle, { backgroundColor: fill }, springStyle]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radii.pill, borderWidth: 1, pointerEvents: 'none' },
  ring: {
    borderWidth: dotStyle.ringWidth,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
});
