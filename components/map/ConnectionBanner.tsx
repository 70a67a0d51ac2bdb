import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, durations, radii, shadows, sizes, spacing } from '../../constants/theme';
import { getFirstName } from '../../domain/names';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useAnnouncement } from '../ui/useAnnouncement';

type Props = { sourceName: string; onCancel(): void };

/** Takes the place of the filter bar between a long-press and the tap on a second person. */
export function ConnectionBanner({ sourceName, onCancel }: Props): ReactNode {
  const message = `Tap someone ${getFirstName(sourceName)} knows`;
  useAnnouncement(message);
  useBackButton(onCancel);

  return (
    <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.banner}>
      <AppText numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.elevated,
  },
  message: { flex: 1 },
});
