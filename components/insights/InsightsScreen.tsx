import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ScreenTitle } from '../ui/ScreenTitle';
import { NetworkTotals } from './NetworkTotals';
import { ReportCard } from './ReportCard';
import { REPORT_KINDS } from './reports/reportFactories';
import { useNetworkAnalysis } from './useNetworkAnalysis';
import { useThumbnailPositions } from './useThumbnailPositions';

/** The no-break spaces make a narrow screen wrap at the comma. */
const SUBTITLE = 'Where your map is dense, and\u00a0where\u00a0thin.';

export function InsightsScreen(): ReactNode {
  const analysis = useNetworkAnalysis();
  const positions = useThumbnailPositions(analysis);

  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title="Insights" subtitle={SUBTITLE} />
        {analysis.graph.nodes.length === 0 ? (
          <EmptyState
            icon="analytics-outline"
            title="Nothing to see yet"
            message="Once you add people, you’ll see who is overdue and how your connections cluster."
          >
            <Button label="Add a person" onPress={() => router.push('/person/new')} />
          </EmptyState>
        ) : (
          <>
            <NetworkTotals analysis={analysis} />
            {REPORT_KINDS.map((kind) => (
              <ReportCard key={kind} kind={kind} analysis={analysis} positions={positions} />
            ))}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
