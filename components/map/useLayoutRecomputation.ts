import { useEffect, useRef, useState } from 'react';

import { LAYOUT_PROMPT_PENDING } from '../../domain/deviceValues';
import { formatPersonCount } from '../../domain/formatting';
import { recomputeLayout } from '../../domain/layout/recomputeLayout';
import { runLayoutTask } from '../../domain/layout/runLayoutTask';
import type { MapModel } from '../../domain/map/mapModel';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { selectGraph, selectPositions } from '../../store/selectors';
import { useToast } from '../ui/ToastHost';
import { useMovePeople } from './useMovePeople';

type LayoutRecomputation = {
  /**
   * From 0 to 1 while the layout outlasts its first time slice, otherwise null. Dragging must be
   * off meanwhile, or the result would overwrite the dragged position.
   */
  progress: number | null;
  startLayout(): Promise<void>;
  cancelLayout(): void;
};

/** Lays out the people of `model` afresh. `onChange` is called after the layout and its undo. */
export function useLayoutRecomputation(model: MapModel, onChange: () => void): LayoutRecomputation {
  const graph = useFocusedSelector(selectGraph);
  const savedPositions = useFocusedSelector(selectPositions);
  const isScreenFocused = useIsScreenFocused();
  const movePeople = useMovePeople();
  const { hideToast } = useToast();
  const [, setIsPromptPending] = useDeviceValue(LAYOUT_PROMPT_PENDING);
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    return () => controllerRef.current?.abort();
  }, [isScreenFocused]);

  async function startLayout(): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    // The toast may offer to undo an earlier move, which the layout would then overwrite.
    hideToast();

    const personIds = model.nodes.map((node) => node.id);
    const task = recomputeLayout(graph, savedPositions, personIds);
    const positions = await runLayoutTask(task, {
      onProgress: setProgress,
      signal: controller.signal,
    });
    const message = `Tidied up ${formatPersonCount(personIds.length)}`;
    if (positions && (await movePeople({ positions, message, onUndo: onChange }))) {
      onChange();
      setIsPromptPending(false);
    }
    controllerRef.current = null;
    setProgress(null);
  }

  return { progress, startLayout, cancelLayout: () => controllerRef.current?.abort() };
}
