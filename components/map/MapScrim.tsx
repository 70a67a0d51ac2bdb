import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors, spacing } from '../../constants/theme';
import { pickStyles } from '../ui/pickStyles';

type Props = { edge: 'top' | 'bottom' };

/** Darkens the map toward one edge of the screen, behind the controls of its parent. */
export function MapScrim({ edge }: Props): ReactNode {
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View style={pickStyles(styles, 'scrim', edge)}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={edgeY} x2={0} y2={1 - edgeY}>
            <Stop offset={0} stopColor={colors.background} />
            <Stop offset={0.68} stopColor={colors.background} stopOpacity={0.88} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, bottom: -spacing.md },
  bottom: { top: spacing.xl, bottom: 0 },
});
