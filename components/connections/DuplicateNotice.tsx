import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeConnection } from '../../domain/connections/connectionSentence';
import type { ConnectionSummary, PersonSummary } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useAnnouncement } from '../ui/useAnnouncement';

type Props = { connection: ConnectionSummary; source: PersonSummary; target: PersonSummary };

export const DUPLICATE_CONNECTION_MESSAGE = 'Already connected';

export function DuplicateNotice({ connection, source, target }: Props): ReactNode {
  useAnnouncement(DUPLICATE_CONNECTION_MESSAGE);
  return (
    <Card isAccented style={styles.notice}>
      <Icon name="link-outline" color={colors.accent} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="bodyStrong">{DUPLICATE_CONNECTION_MESSAGE}</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {describeConnection(connection, source, target)}
        </AppText>
      </View>
      <Button
        variant="plain"
        label="Edit it"
        onPress={() =>
          router.replace({ pathname: '/connection/[id]', params: { id: connection.id } })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, marginLeft: spacing.ms },
});
