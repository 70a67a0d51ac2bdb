import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../../constants/theme';
import {
  isSameCamera,
  isSceneStale,
  type Camera,
  type CameraLimits,
} from '../../../domain/map/camera';
import { computeCameraLimits, type MapFrame } from '../../../domain/map/framing';
import type { MapModel } from '../../../domain/map/mapModel';
import { keepContentInView } from '../../../domain/map/viewport';
import { useLatestCallback } from '../../../hooks/useLatestCallback';

type Options = {
  model: MapModel;
  frame: MapFrame;
  /** The camera glides here whenever the value changes. */
  targetCamera: Camera;
  /** Reports where the user has sent the camera. */
  onCameraChange(camera: Camera): void;
};

/** Its identity is constant, and `finishMove` is a worklet. */
export type CameraControls = {
  camera: SharedValue<Camera>;
  limits: SharedValue<CameraLimits>;
  /** True from the first movement of a gesture or glide until the camera has come to rest. */
  isMoving: SharedValue<boolean>;
  /** Ends a gesture by gliding to `destination`. */
  finishMove(destination: Camera, durationMs: number): void;
};

const GLIDE_EASING = Easing.out(Easing.cubic);

/**
 * Owns the live camera, which moves on the UI thread, and `sceneCamera`, the one that the scene is
 * built for. The second catches up when motion settles or the scene becomes stale.
 */
export function useMapCamera(options: Options): { controls: CameraControls; sceneCamera: Camera } {
  const { model, frame, targetCamera, onCameraChange } = options;
  const { size } = frame;
  const [sceneCamera, setSceneCamera] = useState(targetCamera);
  const camera = useSharedValue(targetCamera);
  const isMoving = useSharedValue(false);
  const destinationRef = useRef(targetCamera);

  const currentLimits = useMemo(() => computeCameraLimits(model.nodes, frame), [model, frame]);
  const limits = useSharedValue(currentLimits);
  useEffect(() => limits.set(currentLimits), [limits, currentLimits]);

  // Null while a rebuild is under way, so that requests cannot pile up on a busy JavaScript thread.
  const committedCamera = useSharedValue<Camera | null>(targetCamera);
  useEffect(() => committedCamera.set(sceneCamera), [committedCamera, sceneCamera]);
  useAnimatedReaction(
    () => {
      const committed = committedCamera.get();
      return committed !== null && isSceneStale(committed, camera.get(), size);
    },
    (isStale) => {
      if (!isStale) return;
      committedCamera.set(null);
      scheduleOnRN(setSceneCamera, { ...camera.get() });
    },
  );

  const glideTo = useCallback(
    (destination: Camera, duration: number) => {
      'worklet';
      isMoving.set(true);
      camera.set(
        withTiming(destination, { duration, easing: GLIDE_EASING }, (isFinished) => {
          'worklet';
          if (!isFinished) return;
          isMoving.set(false);
          scheduleOnRN(setSceneCamera, destination);
        }),
      );
    },
    [camera, isMoving],
  );

  const reportMove = useLatestCallback((destination: Camera) => {
    const corrected = keepContentInView(destination, model, frame);
    if (corrected !== destination) glideTo(corrected, durations.slow);
    destinationRef.current = corrected;
    onCameraChange(corrected);
  });

  const { x, y, scale } = targetCamera;
  useEffect(() => {
    const destination = { x, y, scale };
    if (isSameCamera(destination, destinationRef.current)) return;
    destinationRef.current = destination;
    glideTo(destination, durations.slow);
  }, [x, y, scale, glideTo]);

  const controls = useMemo(() => {
    const finishMove = (destination: Camera, durationMs: number): void => {
      'worklet';
      glideTo(destination, durationMs);
      scheduleOnRN(reportMove, destination);
    };
    return { camera, limits, isMoving, finishMove };
  }, [camera, limits, isMoving, glideTo, reportMove]);

  // Without a glide, a scene that is built for the previous camera would never be seen.
  const isMotionReduced = useReducedMotion();
  const [previousTarget, setPreviousTarget] = useState(targetCamera);
  if (isMotionReduced && !isSameCamera(previousTarget, targetCamera)) {
    setPreviousTarget(targetCamera);
    setSceneCamera(targetCamera);
    return { controls, sceneCamera: targetCamera };
  }

  return { controls, sceneCamera };
}
