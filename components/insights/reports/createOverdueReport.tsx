import { formatCount } from '../../../domain/formatting';
import type { NetworkAnalysis } from '../../../domain/insights/analyzeNetwork';
import { createNeighborhoodSet, createPersonSet, type InsightReport } from '../insightReport';
import { OverdueRow } from '../OverdueRow';

export function createOverdueReport({
  overduePeople,
  overdueDays,
}: NetworkAnalysis): InsightReport {
  const maxElapsedDays = overduePeople.reduce((max, item) => Math.max(max, item.elapsedDays), 0);
  const hasOverride = overduePeople.some(({ thresholdDays }) => thresholdDays !== overdueDays);
  const threshold = formatCount(overdueDays, 'day');
  return {
    title: 'Overdue',
    description: hasOverride ? `Past ${threshold} or their own interval` : `More than ${threshold}`,
    emptyMessage: 'You’re in touch with everyone.',
    itemCount: overduePeople.length,
    renderRow: (index, { onPress }) => (
      <OverdueRow item={overduePeople[index]} maxElapsedDays={maxElapsedDays} onPress={onPress} />
    ),
    getItemSet: (index) => createNeighborhoodSet(overduePeople[index].person),
    getCombinedSet: () =>
      createPersonSet(
        'Overdue',
        overduePeople.map(({ person }) => person),
      ),
  };
}
