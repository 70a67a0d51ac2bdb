import { useEffect, useMemo, useState } from 'react';

import { placeNewPeople } from '../../domain/layout/placeNewPeople';
import { runLayoutTask } from '../../domain/layout/runLayoutTask';
import type { Positions } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useAppDispatch } from '../../store/hooks';
import { selectIsGraphRefreshing } from '../../store/mapModel';
import { addPositions } from '../../store/positionApi';
import { selectGraph, selectPositions } from '../../store/selectors';

type AutoPlacement = {
  /** From 0 to 1 while a placement outlasts its first time slice, otherwise null. */
  progress: number | null;
  writeError: unknown;
  retryPlacement(): void;
};

/** Gives a position to everyone who has none, while the map is shown. */
export function useAutoPlacement(onPlace: (positions: Positions) => void): AutoPlacement {
  const dispatch = useAppDispatch();
  const graph = useFocusedSelector(selectGraph);
  const positions = useFocusedSelector(selectPositions);
  const isGraphRefreshing = useFocusedSelector(selectIsGraphRefreshing);
  const isScreenFocused = useIsScreenFocused();
  const [progress, setProgress] = useState<number | null>(null);
  const [writeError, setWriteError] = useState<unknown>(null);
  const handlePlace = useLatestCallback(onPlace);

  const hasUnplacedPeople = useMemo(
    () => graph.nodes.some((person) => !positions[person.id]),
    [graph, positions],
  );
  const needsPlacement =
    isScreenFocused && !isGraphRefreshing && writeError === null && hasUnplacedPeople;

  useEffect(() => {
    if (!needsPlacement) return undefined;
    const controller = new AbortController();
    const options = { onProgress: setProgress, signal: controller.signal };
    runLayoutTask(placeNewPeople(graph, positions), options).then((newPositions) => {
      if (newPositions) dispatch(addPositions(newPositions)).then(handlePlace, setWriteError);
    });
    return () => {
      controller.abort();
      setProgress(null);
    };
  }, [needsPlacement, graph, positions, dispatch, handlePlace]);

  return { progress, writeError, retryPlacement: () => setWriteError(null) };
}
