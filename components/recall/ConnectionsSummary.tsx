import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { Neighbor } from '../../domain/graph/listNeighbors';
import { summarizeConnections } from '../../domain/recall/summaries';
import type { PersonSummary } from '../../domain/types';
import { openNewConnection } from '../connections/openNewConnection';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = { person: PersonSummary; neighbors: readonly Neighbor[]; onExpand(): void };

/** Summarizes a person's connections. It expands to all of them, or offers to add the first. */
export function ConnectionsSummary({ person, neighbors, onExpand }: Props): ReactNode {
  const hasConnections = neighbors.length > 0;
  return (
    <Touchable
      onPress={hasConnections ? onExpand : () => openNewConnection(person.id)}
      style={styles.row}
    >
      <AppText variant="caption" numberOfLines={2} style={styles.summary}>
        {summarizeConnections(person, neighbors)}
      </AppText>
      <AppText variant="captionStrong" color={colors.accent}>
        {hasConnections ? 'See all' : 'Connect'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.sm,
  },
  summary: { flex: 1 },
});
