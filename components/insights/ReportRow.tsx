import type { ReactNode } from 'react';

import type { Positions } from '../../domain/types';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import type { InsightReport } from './insightReport';

type Props = { report: InsightReport; index: number; positions: Positions };

/** One item of `report`. Pressing it filters the map to that item. */
export function ReportRow({ report, index, positions }: Props): ReactNode {
  const { showPersonSetOnMap } = useMapNavigation();
  return report.renderRow(index, {
    positions,
    onPress: () => showPersonSetOnMap(report.getItemSet(index)),
  });
}
