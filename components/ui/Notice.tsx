import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

export type NoticeAction = { label: string; onPress(): unknown };

type Props = { icon: IconName; title: string; message?: string; action?: NoticeAction };

/** An inline message that is not an error. The screen reader speaks it when it appears. */
export function Notice({ icon, title, message, action }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Card isAccented style={styles.notice}>
      <Icon name={icon} color={colors.accent} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {message}
          </AppText>
        )}
        {action && <TextButton variant="captionStrong" style={styles.action} {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.ms, paddingVertical: spacing.ms },
  text: { flex: 1 },
  // The touch target extends into the card's padding.
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.ms },
});
