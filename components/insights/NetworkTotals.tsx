import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import type { NetworkAnalysis } from '../../domain/insights/analyzeNetwork';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type Props = { analysis: NetworkAnalysis };

export function NetworkTotals({ analysis }: Props): ReactNode {
  const personCount = analysis.graph.nodes.length;
  const linkCount = analysis.graph.edges.length;
  const totals = [
    { count: personCount, label: personCount === 1 ? 'Person' : 'People' },
    { count: linkCount, label: linkCount === 1 ? 'Link' : 'Links' },
    { count: analysis.recentlyMetCount, label: 'Met lately' },
  ];

  return (
    <View style={styles.totals}>
      {totals.map(({ count, label }) => (
        <Card key={label} accessible style={styles.card}>
          <AppText variant="title" align="center" maxFontSizeMultiplier={1.1}>
            {formatInteger(count)}
          </AppText>
          <AppText variant="label" align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.sm },
  card: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.ms },
  label: { letterSpacing: 1 },
});
