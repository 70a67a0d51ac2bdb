import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { durations } from '../../../constants/theme';
import type { MapScene } from '../../../domain/map/buildMapScene';
import { clampCamera, toWorldPoint, zoomCamera } from '../../../domain/map/camera';
import { findPersonAt, listDragTargets, type DragTarget } from '../../../domain/map/hitTest';
import type { Point } from '../../../domain/types';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { PersonDrag } from '../usePersonDrag';
import type { CameraControls } from './useMapCamera';
import { TOUCH_SLOP, useMoveGestures } from './useMoveGestures';

export type MapInteraction = {
  drag: PersonDrag;
  isDragEnabled: boolean;
  onPersonPress(personId: string): void;
  onPersonLongPress(personId: string): void;
};

const LONG_PRESS_DURATION_MS = 450;
const DOUBLE_TAP_DELAY_MS = 300;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_ZOOM_FACTOR = 2;

/** Returns all gestures of the map. The result is constant: rebuilding it would end a drag. */
export function useMapGesture(
  scene: MapScene,
  controls: CameraControls,
  { drag, isDragEnabled, onPersonPress, onPersonLongPress }: MapInteraction,
): ComposedGesture {
  const { camera, limits, finishMove } = controls;

  // The UI thread gets only this short list; the scene itself never leaves the JavaScript thread.
  const dragTargets = useSharedValue<DragTarget[]>([]);
  const canStartDrag = isDragEnabled && drag.draggedId === null;
  useEffect(() => {
    dragTargets.set(canStartDrag ? listDragTargets(scene) : []);
  }, [dragTargets, canStartDrag, scene]);
  const { pan, pinch } = useMoveGestures(controls, dragTargets, drag);

  const findPerson = (point: Point): string | null =>
    findPersonAt(scene, toWorldPoint(camera.get(), point));

  const handleTap = useLatestCallback((point: Point) => {
    const personId = findPerson(point);
    if (personId !== null) onPersonPress(personId);
  });
  const handleLongPress = useLatestCallback((point: Point) => {
    const personId = findPerson(point);
    if (personId !== null) onPersonLongPress(personId);
  });
  const handleDoubleTap = useLatestCallback((point: Point) => {
    if (findPerson(point) !== null) return;
    const zoomed = zoomCamera(camera.get(), point, DOUBLE_TAP_ZOOM_FACTOR, limits.get().minScale);
    finishMove(clampCamera(zoomed, limits.get()), durations.normal);
  });

  return useMemo(() => {
    // A tap acts on a person and a double tap on empty space, so neither waits for the other.
    const taps = Gesture.Simultaneous(
      Gesture.Tap().runOnJS(true).maxDistance(TOUCH_SLOP).onStart(handleTap),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .maxDistance(DOUBLE_TAP_SLOP)
        .onStart(handleDoubleTap),
    );
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(TOUCH_SLOP)
      // Holding a dot before moving it still drags it.
      .simultaneousWithExternalGesture(pan)
      .onStart(handleLongPress);
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), taps, longPress);
  }, [pan, pinch, handleTap, handleDoubleTap, handleLongPress]);
}
