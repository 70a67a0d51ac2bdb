import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, shadows, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

type Props = { title: string; progress: number; onCancel?(): void };

export function LayoutProgress({ title, progress, onCancel }: Props): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(durations.normal)} style={styles.container}>
      <Card isAccented style={styles.card}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <ProgressBar label={title} progress={progress} />
        {onCancel && (
          <Button variant="plain" label="Cancel" onPress={onCancel} style={styles.cancel} />
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.xxl },
  card: {
    gap: spacing.ms,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    boxShadow: shadows.elevated,
  },
  cancel: { marginBottom: -spacing.md },
});
