import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = { message?: string | null };

export function InlineError({ message }: Props): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={17} color={colors.dangerText} />
      <AppText variant="caption" color={colors.dangerText} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
