import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { NetworkAnalysis } from '../../domain/insights/analyzeNetwork';
import type { Positions } from '../../domain/types';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { ReportRow } from './ReportRow';
import { REPORT_FACTORIES, type ReportKind } from './reports/reportFactories';

type Props = { kind: ReportKind; analysis: NetworkAnalysis; positions: Positions };

const MAX_ROW_COUNT = 3;

export function ReportCard({ kind, analysis, positions }: Props): ReactNode {
  const { showPersonSetOnMap } = useMapNavigation();
  const report = REPORT_FACTORIES[kind](analysis);
  const { title, description, itemCount } = report;

  if (itemCount === 0) {
    return (
      <Section title={title} hint={description}>
        <Card>
          <AppText color={colors.textSecondary}>{report.emptyMessage}</AppText>
        </Card>
      </Section>
    );
  }

  return (
    <Section title={title} count={itemCount} hint={description}>
      <RowGroup role="group" aria-label={title}>
        {Array.from({ length: Math.min(itemCount, MAX_ROW_COUNT) }, (_, index) => (
          <ReportRow key={index} report={report} index={index} positions={positions} />
        ))}
        <View style={styles.actions}>
          <TextButton
            variant="captionStrong"
            label="Show all on map"
            accessibilityLabel={`Show all on map: ${title}`}
            onPress={() => showPersonSetOnMap(report.getCombinedSet())}
          />
          {itemCount > MAX_ROW_COUNT && (
            <TextButton
              variant="captionStrong"
              label="See all"
              accessibilityLabel={`See all: ${title}`}
              onPress={() => router.push(`/insight/${kind}`)}
            />
          )}
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
