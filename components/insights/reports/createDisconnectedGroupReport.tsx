import { formatPersonCount } from '../../../domain/formatting';
import type { NetworkAnalysis } from '../../../domain/insights/analyzeNetwork';
import { ColorSwatch } from '../../ui/ColorSwatch';
import { Row } from '../../ui/Row';
import { createPersonSet, type InsightReport } from '../insightReport';

export function createDisconnectedGroupReport({
  disconnectedGroups,
}: NetworkAnalysis): InsightReport {
  return {
    title: 'Weak bridges',
    description: 'Groups that stand apart',
    emptyMessage: 'No group is cut off from the others.',
    itemCount: disconnectedGroups.length,
    renderRow(index, { onPress }) {
      const { group, members, hasUngroupedNeighbor } = disconnectedGroups[index];
      const linkDescription = hasUngroupedNeighbor
        ? 'linked only to people in no group'
        : 'no link to anyone outside';
      return (
        <Row
          title={group.name}
          subtitle={`${formatPersonCount(members.length)}, ${linkDescription}`}
          numberOfLines={2}
          leading={<ColorSwatch color={group.color} size={18} />}
          onPress={onPress}
        />
      );
    },
    getItemSet(index) {
      const { group, members } = disconnectedGroups[index];
      return createPersonSet(group.name, members, { includesNeighbors: true });
    },
    getCombinedSet() {
      const people = disconnectedGroups.flatMap(({ members }) => members);
      return createPersonSet('Weak bridges', people, { includesNeighbors: true });
    },
  };
}
