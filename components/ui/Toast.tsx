import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, shadows, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { pickStyles } from './pickStyles';
import { useAnnouncement } from './useAnnouncement';

export type ToastAction = { label: string; onPress(): unknown };

type Props = { message: string; action?: ToastAction };

/** Clears the tab bar and the map's filter bar. At the top, no keyboard or sheet covers a toast. */
const TOP_OFFSET = 116;

export function Toast({ message, action }: Props): ReactNode {
  const maxWidth = useSafeAreaFrame().width - spacing.xl;
  const insets = useSafeAreaInsets();
  // The toast library wraps each toast in React Native's SafeAreaView, which pads only on iOS.
  const marginTop = TOP_OFFSET + (Platform.OS === 'ios' ? 0 : insets.top);
  useAnnouncement(message);

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(durations.fast)}
      style={[
        pickStyles(styles, 'toast', { withAction: action !== undefined }),
        { maxWidth, marginTop },
      ]}
    >
      <AppText numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="plain" {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 20,
    paddingRight: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentDivider,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.elevated,
    pointerEvents: 'none',
  },
  withAction: { paddingRight: spacing.sm, pointerEvents: 'auto' },
  message: { flexShrink: 1, paddingVertical: spacing.ms },
});
