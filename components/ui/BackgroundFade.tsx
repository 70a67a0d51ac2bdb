import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors } from '../../constants/theme';

type Props = {
  /** The edge at which the offset of `stops` is 0. */
  startEdge: 'top' | 'bottom';
  stops: readonly { offset: number; opacity: number }[];
  /** Sets the vertical extent. */
  style: StyleProp<ViewStyle>;
};

/** A vertical gradient of the background color, across the width of its parent. */
export function BackgroundFade({ startEdge, stops, style }: Props): ReactNode {
  const gradientId = useId();
  const startY = startEdge === 'top' ? 0 : 1;
  return (
    <View style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={startY} x2={0} y2={1 - startY}>
            {stops.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
