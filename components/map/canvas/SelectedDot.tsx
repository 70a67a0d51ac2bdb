import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DOT_SPRING, dotStyle } from '../../../constants/mapTheme';
import { closenessStyles, durations, radii } from '../../../constants/theme';
import type { Dot } from '../../../domain/map/drawing';

type Props = { dot: Dot };

const RIPPLE_GROWTH = 3;
const RIPPLE_TIMING = { duration: 2 * durations.slow, easing: Easing.out(Easing.quad) };

/** Draws `dot` as a view. On mount it springs to its selected size and sends out one ripple. */
export function SelectedDot({ dot }: Props): ReactNode {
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

  const { x, y, radius, closeness } = dot;
  const { fill, stroke } = closenessStyles[closeness];
  const circleStyle = {
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderColor: stroke,
  };
  return (
    <>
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
});
