import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenList } from '../ui/ScreenList';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Section } from '../ui/Section';
import { ReportRow } from './ReportRow';
import { REPORT_FACTORIES, type ReportKind } from './reports/reportFactories';
import { useNetworkAnalysis } from './useNetworkAnalysis';
import { useThumbnailPositions } from './useThumbnailPositions';

type Props = { kind: ReportKind };

/** Lists every item of one Insights card. */
export function ReportScreen({ kind }: Props): ReactNode {
  const { showPersonSetOnMap } = useMapNavigation();
  const analysis = useNetworkAnalysis();
  const positions = useThumbnailPositions(analysis);
  const report = REPORT_FACTORIES[kind](analysis);
  const { title, description, emptyMessage, itemCount } = report;

  return (
    <Screen>
      <ScreenHeader title={title} />
      {itemCount === 0 ? (
        <ScreenScrollView>
          <EmptyState icon="checkmark-outline" title="Nothing to report" message={emptyMessage}>
            <Button label="See your insights" onPress={() => router.dismissTo('/insights')} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <>
          <ScreenList
            data={Array.from({ length: itemCount }, (_, index) => index)}
            renderItem={({ index }) => (
              <ReportRow report={report} index={index} positions={positions} />
            )}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <Section
                title={`${formatInteger(itemCount)} in all`}
                hint={description}
                style={styles.summary}
              />
            }
          />
          <BottomBar>
            <Button
              isFlexible
              label="Show all on map"
              onPress={() => showPersonSetOnMap(report.getCombinedSet())}
            />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
