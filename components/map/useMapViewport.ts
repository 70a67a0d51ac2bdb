import { useEffect, useMemo } from 'react';

import type { Camera } from '../../domain/map/camera';
import { computeModelCamera } from '../../domain/map/computeModelCamera';
import { computeRevealCamera, type MapFrame } from '../../domain/map/framing';
import type { MapModel } from '../../domain/map/mapModel';
import { getFilterKey, keepContentInView, MAP_VIEWPORT } from '../../domain/map/viewport';
import type { Point } from '../../domain/types';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectMapFilter } from '../../store/mapFilter';

type MapViewport = {
  /** Where the camera belongs: the view that the user chose, else one that fits the people. */
  targetCamera: Camera;
  saveCamera(camera: Camera): void;
  /** Forgets the user's view, so that the camera fits the people shown. */
  resetCamera(): void;
  revealPoints(points: readonly Point[]): void;
};

/** While a sheet is open the camera fits above it, and the user's view is kept for afterwards. */
export function useMapViewport(
  model: MapModel,
  frame: MapFrame,
  isSheetOpen: boolean,
): MapViewport {
  const [viewport, setViewport] = useDeviceValue(MAP_VIEWPORT);
  const filterKey = getFilterKey(useFocusedSelector(selectMapFilter));
  const savedCamera = viewport?.filterKey === filterKey && !isSheetOpen ? viewport.camera : null;

  const hasFilterChanged = viewport !== null && viewport.filterKey !== filterKey;
  useEffect(() => {
    if (hasFilterChanged) setViewport(null);
  }, [hasFilterChanged, setViewport]);

  const targetCamera = useMemo(
    () =>
      savedCamera ? keepContentInView(savedCamera, model, frame) : computeModelCamera(model, frame),
    [savedCamera, model, frame],
  );

  function saveCamera(camera: Camera): void {
    if (!isSheetOpen && camera !== savedCamera) setViewport({ camera, filterKey });
  }

  return {
    targetCamera,
    saveCamera,
    resetCamera: () => setViewport(null),
    revealPoints(points) {
      if (savedCamera) saveCamera(computeRevealCamera(savedCamera, points, frame));
    },
  };
}
