import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { EdgeFade } from './EdgeFade';

type Props = { children: ReactNode };

/** A row of controls below a list. It rises with the keyboard and shrinks the list above it. */
export function BottomBar({ children }: Props): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // `height` runs from 0 to the negated keyboard height.
  const { height } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -height.value + spacing.ms),
  }));

  return (
    <Animated.View style={[barStyles.bar, barStyles.row, keyboardStyle]}>
      <EdgeFade />
      {children}
    </Animated.View>
  );
}

export const barStyles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    marginBottom: spacing.xs,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
});
