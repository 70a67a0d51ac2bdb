import { useState } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DOT_SPRING } from '../../constants/mapTheme';
import { ORIGIN } from '../../domain/layout/geometry';
import type { DragTarget } from '../../domain/map/hitTest';
import { getFirstName } from '../../domain/names';
import type { Point } from '../../domain/types';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { playDropHaptic } from './haptics';
import { useMovePeople } from './useMovePeople';

/** Every member but `draggedId` has a constant identity. */
export type PersonDrag = {
  /** Set from the start of a drag until the position is saved or the dot has sprung back. */
  draggedId: string | null;
  /** The position of the dragged dot, in world coordinates. */
  dragPoint: SharedValue<Point>;
  startDrag(target: DragTarget): void;
  dropPerson(target: DragTarget, point: Point): void;
  cancelDrag(target: DragTarget): void;
};

type DragListeners = { onDragStart(): void; onDrop(): void };

export function usePersonDrag({ onDragStart, onDrop }: DragListeners): PersonDrag {
  const movePeople = useMovePeople();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const dragPoint = useSharedValue(ORIGIN);

  const startDrag = useLatestCallback((target: DragTarget) => {
    setDraggedId(target.id);
    onDragStart();
  });

  const cancelDrag = useLatestCallback(({ x, y }: DragTarget) => {
    dragPoint.set(
      withSpring({ x, y }, DOT_SPRING, () => {
        'worklet';
        scheduleOnRN(setDraggedId, null);
      }),
    );
  });

  const dropPerson = useLatestCallback(async (target: DragTarget, point: Point) => {
    playDropHaptic();
    onDrop();
    const message = `Moved ${getFirstName(target.name)}`;
    const isSaved = await movePeople({ positions: { [target.id]: point }, message });
    if (isSaved) setDraggedId(null);
    else cancelDrag(target);
  });

  return { draggedId, dragPoint, startDrag, dropPerson, cancelDrag };
}
