import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { buildMapScene } from '../../../domain/map/buildMapScene';
import { invertCamera, type Camera } from '../../../domain/map/camera';
import { detachDot } from '../../../domain/map/detachDot';
import type { MapFrame } from '../../../domain/map/framing';
import type { MapModel } from '../../../domain/map/mapModel';
import { ShapeCanvas } from '../drawing/ShapeCanvas';
import { useLabelFontScale } from '../drawing/useLabelFontScale';
import { DragOverlay } from './DragOverlay';
import { SceneLabels } from './SceneLabels';
import { SelectedDot } from './SelectedDot';
import { useMapCamera } from './useMapCamera';
import { useMapGesture, type MapInteraction } from './useMapGesture';

type Props = MapInteraction & {
  model: MapModel;
  frame: MapFrame;
  targetCamera: Camera;
  selectedId: string | null;
  onCameraChange(camera: Camera): void;
};

function toTransformStyle({ x, y, scale }: Camera): Pick<ViewStyle, 'transform'> {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

/**
 * The outer view holds the live camera and the inner view the inverse of the scene's camera. The
 * inner transform changes in the same commit as the scene, so a rebuild never shifts the picture.
 */
export function MapCanvas({
  model,
  frame,
  targetCamera,
  selectedId,
  onCameraChange,
  ...interaction
}: Props): ReactNode {
  const { draggedId, dragPoint } = interaction.drag;
  const fontScale = useLabelFontScale();
  const { controls, sceneCamera } = useMapCamera({ model, frame, targetCamera, onCameraChange });
  const { camera } = controls;
  const cameraStyle = useAnimatedStyle(() => toTransformStyle(camera.get()));

  const { x, y, scale } = sceneCamera;
  const fullScene = useMemo(
    () => buildMapScene(model, { x, y, scale }, frame, fontScale),
    [model, x, y, scale, frame, fontScale],
  );
  const split = useMemo(
    () => (draggedId === null ? null : detachDot(fullScene, draggedId)),
    [fullScene, draggedId],
  );
  const scene = split?.remainder ?? fullScene;
  const selectedDot = selectedId !== null && scene.dots.find((dot) => dot.id === selectedId);
  const gesture = useMapGesture(fullScene, controls, interaction);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="map-canvas" collapsable={false} style={styles.canvas}>
        <Animated.View testID="map-camera" style={[styles.layer, cameraStyle]}>
          <View
            testID="map-scene"
            style={[styles.layer, toTransformStyle(invertCamera(scene.camera))]}
          >
            <ShapeCanvas bounds={scene.bounds} shapes={scene.shapes} regions={scene.regions} />
            {selectedDot && <SelectedDot key={selectedDot.id} hasRing dot={selectedDot} />}
            <SceneLabels
              labels={scene.labels}
              textScale={scene.textScale}
              onPersonPress={interaction.onPersonPress}
              onPersonLongPress={interaction.onPersonLongPress}
            />
            {split && (
              <DragOverlay
                detached={split.detached}
                dragPoint={dragPoint}
                sceneCamera={scene.camera}
                textScale={scene.textScale}
              />
            )}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
});
