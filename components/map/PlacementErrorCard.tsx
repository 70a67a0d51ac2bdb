import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';

type Props = { writeError: unknown; onRetry(): void };

export function PlacementErrorCard({ writeError, onRetry }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="heading">Some people aren’t on the map yet</AppText>
      <InlineError message={describeWriteError(writeError)} />
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms, marginTop: spacing.sm, marginBottom: 'auto' },
});
