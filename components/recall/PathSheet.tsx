import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { getDistinctNames } from '../../domain/connections/connectionSentence';
import { findShortestPath } from '../../domain/graph/findShortestPath';
import { summarizePath } from '../../domain/recall/summaries';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectGraph } from '../../store/selectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ScrollBody } from '../ui/ScrollBody';
import { PathStepList } from './PathStepList';
import { RecallSheet } from './RecallSheet';
import { useFocusedPerson } from './useFocusedPerson';
import { useMapFocusActions } from './useMapFocusActions';

type Props = { sourceId: string; targetId: string; onHeightChange(height: number): void };

const MAX_HEIGHT_RATIO = 0.54;

export function PathSheet({ sourceId, targetId, onHeightChange }: Props): ReactNode {
  const source = useFocusedPerson(sourceId);
  const target = useFocusedPerson(targetId);
  const graph = useFocusedSelector(selectGraph);
  const path = useMemo(
    () => findShortestPath(graph, sourceId, targetId),
    [graph, sourceId, targetId],
  );
  const { focusPerson } = useMapFocusActions();
  if (source === undefined || target === undefined) return null;

  const [sourceName, targetName] = getDistinctNames(source, target);
  const people = path?.nodeIndexes.map((nodeIndex) => graph.nodes[nodeIndex]);

  return (
    <RecallSheet
      title={`${sourceName} to ${targetName}`}
      subtitle={people ? summarizePath(people) : 'No path yet'}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onHeightChange={onHeightChange}
    >
      {path ? (
        <PathStepList graph={graph} path={path} />
      ) : (
        <>
          <ScrollBody>
            <AppText color={colors.textSecondary}>
              No one on your map links these two. If they know each other, connect them.
            </AppText>
          </ScrollBody>
          <ButtonRow>
            <Button
              isFlexible
              label="Connect"
              onPress={() =>
                router.push({ pathname: '/connection/new', params: { sourceId, targetId } })
              }
            />
            <Button
              isFlexible
              variant="secondary"
              label="Back"
              onPress={() => focusPerson(sourceId)}
            />
          </ButtonRow>
        </>
      )}
    </RecallSheet>
  );
}
