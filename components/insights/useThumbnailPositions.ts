import { useEffect, useMemo, useState } from 'react';

import type { NetworkAnalysis } from '../../domain/insights/analyzeNetwork';
import { placeNewPeople } from '../../domain/layout/placeNewPeople';
import { runLayoutTask } from '../../domain/layout/runLayoutTask';
import type { Positions } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { selectPositions } from '../../store/selectors';

/**
 * Returns the saved positions, plus those that the map would give the people who have none. It
 * saves nothing: the map places people when it is next shown, so that later links count.
 */
export function useThumbnailPositions({ graph, clusters }: NetworkAnalysis): Positions {
  const isFocused = useIsScreenFocused();
  const savedPositions = useFocusedSelector(selectPositions);
  const [provisionalPositions, setProvisionalPositions] = useState<Positions | null>(null);

  const areClustersPlaced = useMemo(
    () =>
      clusters.every(({ nodeIndexes }) =>
        nodeIndexes.every((nodeIndex) => graph.nodes[nodeIndex].id in savedPositions),
      ),
    [graph, clusters, savedPositions],
  );

  useEffect(() => {
    if (!isFocused || areClustersPlaced) return undefined;

    const controller = new AbortController();
    runLayoutTask(placeNewPeople(graph, savedPositions), { signal: controller.signal }).then(
      (positions) => positions && setProvisionalPositions(positions),
    );
    return () => controller.abort();
  }, [isFocused, areClustersPlaced, graph, savedPositions]);

  return useMemo(
    () => ({ ...provisionalPositions, ...savedPositions }),
    [provisionalPositions, savedPositions],
  );
}
