import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Size } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectMapFilterResult } from '../../store/mapFilter';
import { selectMapFocus } from '../../store/mapFocusSlice';
import { selectMapModel } from '../../store/mapModel';
import { FilterBar } from '../filter/FilterBar';
import { FocusSheet } from '../recall/FocusSheet';
import { PathSheet } from '../recall/PathSheet';
import { MapCanvas } from './canvas/MapCanvas';
import { ConnectionBanner } from './ConnectionBanner';
import { LayoutProgress } from './LayoutProgress';
import { MapControls } from './MapControls';
import { MapScrim } from './MapScrim';
import { MeasuredView } from './MeasuredView';
import { NoMatchesState } from './NoMatchesState';
import { PlacementErrorCard } from './PlacementErrorCard';
import { useAutoPlacement } from './useAutoPlacement';
import { useLayoutRecomputation } from './useLayoutRecomputation';
import { useMapFrame } from './useMapFrame';
import { useMapViewport } from './useMapViewport';
import { usePersonDrag } from './usePersonDrag';
import { usePersonSelection } from './usePersonSelection';
import { useRevealPlacedPeople } from './useRevealPlacedPeople';

type Props = { size: Size };

/** The map of one or more people: the canvas, and the bars and sheets that float above it. */
export function MapView({ size }: Props): ReactNode {
  const model = useFocusedSelector(selectMapModel);
  const { matchedCount } = useFocusedSelector(selectMapFilterResult);
  const requestedFocus = useFocusedSelector(selectMapFocus);
  const focus = model.hasFocus ? requestedFocus : null;

  const { frame, isMeasured, isSheetOpen, reportHeight } = useMapFrame(size, model.hasFocus);
  const viewport = useMapViewport(model, frame, isSheetOpen);
  const placement = useAutoPlacement(useRevealPlacedPeople(viewport.revealPoints));
  const layout = useLayoutRecomputation(model, viewport.resetCamera);
  const selection = usePersonSelection(model);
  const { connectionSource, clearSelection } = selection;
  const drag = usePersonDrag({
    onDragStart: clearSelection,
    // A camera that still fits the people would follow the drop and shift the map.
    onDrop: () => viewport.saveCamera(viewport.targetCamera),
  });

  return (
    <>
      {isMeasured && model.framedNodes.length > 0 && (
        <MapCanvas
          model={model}
          frame={frame}
          targetCamera={viewport.targetCamera}
          selectedId={selection.selectedId ?? (focus?.kind === 'person' ? focus.personId : null)}
          drag={drag}
          isDragEnabled={layout.progress === null}
          onCameraChange={viewport.saveCamera}
          onPersonPress={selection.handlePersonPress}
          onPersonLongPress={selection.handlePersonLongPress}
        />
      )}

      {connectionSource && (
        <ConnectionBanner sourceName={connectionSource.name} onCancel={clearSelection} />
      )}
      {!focus && !connectionSource && (
        <MeasuredView
          testID="map-filter-bar"
          onSizeChange={({ height }) => reportHeight('filterBar', height)}
        >
          <MapScrim edge="top" />
          <FilterBar onSheetHeightChange={(height) => reportHeight('filterSheet', height)} />
        </MeasuredView>
      )}

      <View style={styles.status}>
        {matchedCount === 0 && !focus && <NoMatchesState />}
        {placement.writeError !== null && (
          <PlacementErrorCard
            writeError={placement.writeError}
            onRetry={placement.retryPlacement}
          />
        )}
        {placement.progress !== null && (
          <LayoutProgress title="Arranging your map" progress={placement.progress} />
        )}
        {layout.progress !== null && (
          <LayoutProgress
            title="Tidying up"
            progress={layout.progress}
            onCancel={layout.cancelLayout}
          />
        )}
      </View>

      {!focus && (
        <MapControls
          hasMatches={matchedCount > 0}
          shownCount={model.nodes.length}
          onFitPress={viewport.resetCamera}
          onLayoutPress={layout.startLayout}
          onHeightChange={(height) => reportHeight('controls', height)}
        />
      )}
      {focus?.kind === 'person' && (
        <FocusSheet
          personId={focus.personId}
          onHeightChange={(height) => reportHeight('focusSheet', height)}
        />
      )}
      {focus?.kind === 'path' && (
        <PathSheet
          sourceId={focus.sourceId}
          targetId={focus.targetId}
          onHeightChange={(height) => reportHeight('focusSheet', height)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
