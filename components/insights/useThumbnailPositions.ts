import { useEffect, useMemo, useState } from 'react';

import type { Graph } from '../../domain/graph/buildGraph';
import { placeNewPeople } from '../../domain/layout/placeNewPeople';
import { runLayoutTask } from '../../domain/layout/runLayoutTask';
import type { Positions } from '../../domain/types';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useListPositionsQuery } from '../../store/positionApi';

/**
 * Returns the saved positions, plus those that the map would give the people who have none. It
 * saves nothing: the map places people when it is next shown, so that later links count.
 */
export function useThumbnailPositions(graph: Graph): Positions {
  const isFocused = useIsScreenFocused();
  // A skipped query keeps returning its last data.
  const { data: savedPositions } = useListPositionsQuery(undefined, { skip: !isFocused });
  const [provisionalPositions, setProvisionalPositions] = useState<Positions | null>(null);

  useEffect(() => {
    if (!savedPositions || graph.nodes.every(({ id }) => id in savedPositions)) return undefined;
    const controller = new AbortController();
    runLayoutTask(placeNewPeople(graph, savedPositions), { signal: controller.signal }).then(
      (positions) => positions && setProvisionalPositions(positions),
    );
    return () => controller.abort();
  }, [graph, savedPositions]);

  return useMemo(
    () => ({ ...provisionalPositions, ...savedPositions }),
    [provisionalPositions, savedPositions],
  );
}
