import { useMemo } from 'react';
import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ORIGIN } from '../../../domain/layout/geometry';
import { clampCamera, toWorldPoint, translateCamera, zoomCamera } from '../../../domain/map/camera';
import { findNearestPoint, TOUCH_RADIUS, type DragTarget } from '../../../domain/map/hitTest';
import type { PersonDrag } from '../usePersonDrag';
import type { CameraControls } from './useMapCamera';

/** A touch that moves less than this is a tap or a long-press. */
export const TOUCH_SLOP = 10;

const MOMENTUM_DURATION_MS = 750;
/** A cubic ease-out starts at three times its mean speed, which then equals the release speed. */
const MOMENTUM_TRAVEL_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;
const MIN_MOMENTUM_SPEED = 120;

/** Returns the gestures that move the camera or a person. All of their callbacks are worklets. */
export function useMoveGestures(
  { camera, limits, isMoving, finishMove }: CameraControls,
  dragTargets: SharedValue<DragTarget[]>,
  { dragPoint, startDrag, dropPerson, cancelDrag }: PersonDrag,
): { pan: PanGesture; pinch: PinchGesture } {
  const isMotionReduced = useReducedMotion();
  /** The person under the first finger. While it is null, the gesture moves the camera. */
  const touchedTarget = useSharedValue<DragTarget | null>(null);
  const isDragging = useSharedValue(false);
  const hasPinched = useSharedValue(false);
  const startPoint = useSharedValue(ORIGIN);
  const focalPoint = useSharedValue(ORIGIN);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('map-pan')
        .minDistance(TOUCH_SLOP)
        .averageTouches(true)
        .onBegin((event) => {
          'worklet';
          cancelAnimation(camera);
          const point = toWorldPoint(camera.get(), event);
          const maxDistance = TOUCH_RADIUS / camera.get().scale;
          // A touch that interrupts a camera animation pans and never drags.
          const targets = isMoving.get() ? [] : dragTargets.get();
          touchedTarget.set(findNearestPoint(targets, point, maxDistance));
          startPoint.set(point);
          hasPinched.set(false);
        })
        .onChange((event) => {
          'worklet';
          const target = touchedTarget.get();
          if (target && event.numberOfPointers === 1) {
            const point = toWorldPoint(camera.get(), event);
            const start = startPoint.get();
            dragPoint.set({ x: target.x + point.x - start.x, y: target.y + point.y - start.y });
            if (!isDragging.get()) scheduleOnRN(startDrag, target);
            isDragging.set(true);
            return;
          }
          if (target && isDragging.get()) scheduleOnRN(cancelDrag, target);
          touchedTarget.set(null);
          isDragging.set(false);
          isMoving.set(true);
          const moved = translateCamera(camera.get(), event.changeX, event.changeY);
          camera.set(clampCamera(moved, limits.get()));
        })
        .onFinalize(({ velocityX, velocityY }, isCompleted) => {
          'worklet';
          const target = touchedTarget.get();
          if (target && isDragging.get()) {
            if (isCompleted) scheduleOnRN(dropPerson, target, dragPoint.get());
            else scheduleOnRN(cancelDrag, target);
          }
          isDragging.set(false);
          if (!isMoving.get()) return;

          const isFling = isCompleted && Math.hypot(velocityX, velocityY) >= MIN_MOMENTUM_SPEED;
          if (!isFling || hasPinched.get() || isMotionReduced) {
            finishMove(camera.get(), 0);
            return;
          }
          const travel = MOMENTUM_TRAVEL_SECONDS;
          const destination = translateCamera(camera.get(), velocityX * travel, velocityY * travel);
          finishMove(clampCamera(destination, limits.get()), MOMENTUM_DURATION_MS);
        }),
    [
      camera,
      limits,
      isMoving,
      finishMove,
      dragTargets,
      dragPoint,
      startDrag,
      dropPerson,
      cancelDrag,
      touchedTarget,
      isDragging,
      hasPinched,
      startPoint,
      isMotionReduced,
    ],
  );

  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .onTouchesMove(({ allTouches: [first, second] }) => {
          'worklet';
          // Touch coordinates are relative to the view on every platform; `focalX` is not.
          if (second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
        })
        .onChange(({ scaleChange }) => {
          'worklet';
          if (!isDragging.get()) touchedTarget.set(null);
          hasPinched.set(true);
          isMoving.set(true);
          const { minScale } = limits.get();
          const zoomed = zoomCamera(camera.get(), focalPoint.get(), scaleChange, minScale);
          camera.set(clampCamera(zoomed, limits.get()));
        })
        .onEnd(() => {
          'worklet';
          if (isMoving.get()) finishMove(camera.get(), 0);
        }),
    [camera, limits, isMoving, finishMove, touchedTarget, isDragging, hasPinched, focalPoint],
  );

  return { pan, pinch };
}
