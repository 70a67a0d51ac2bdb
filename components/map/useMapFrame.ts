import { startTransition, useMemo, useState } from 'react';

import { sizes, spacing } from '../../constants/theme';
import type { MapFrame } from '../../domain/map/framing';
import type { Size } from '../../domain/types';

type Overlay = 'filterBar' | 'filterSheet' | 'controls' | 'focusSheet';

type FrameState = {
  /** Keeps its identity until a measurement changes, since a new frame rebuilds the scene. */
  frame: MapFrame;
  isMeasured: boolean;
  isSheetOpen: boolean;
  reportHeight(overlay: Overlay, height: number): void;
};

/** The estimate for the focus sheet lets the camera start to glide before the sheet is laid out. */
const INITIAL_HEIGHTS: Record<Overlay, number> = {
  filterBar: 0,
  filterSheet: 0,
  controls: 0,
  focusSheet: 280,
};

/** A sheet that is taller than this fraction of the map covers people instead of squeezing them. */
const MAX_SHEET_RATIO = 0.64;
/** The top row of the controls holds only the "Tidy up" button; the map shows beside it. */
const BUTTON_CORNER: Size = {
  width: sizes.control + spacing.md,
  height: sizes.control + spacing.sm,
};

/** Derives the free area of the map from the measured heights of what floats above it. */
export function useMapFrame({ width, height }: Size, hasFocus: boolean): FrameState {
  const [heights, setHeights] = useState(INITIAL_HEIGHTS);
  const sheetHeight = hasFocus ? heights.focusSheet : heights.filterSheet;
  const isSheetOpen = sheetHeight > 0;
  const top = hasFocus ? 0 : heights.filterBar;
  const bottom = isSheetOpen
    ? height - Math.min(sheetHeight, height * MAX_SHEET_RATIO)
    : height - heights.controls + BUTTON_CORNER.height;

  const frame = useMemo(() => {
    const buttonCorner = {
      x: width - BUTTON_CORNER.width,
      y: bottom - BUTTON_CORNER.height,
      ...BUTTON_CORNER,
    };
    return {
      size: { width, height },
      freeArea: { x: 0, y: top, width, height: Math.max(1, bottom - top) },
      obstacles: isSheetOpen ? [] : [buttonCorner],
    };
  }, [width, height, top, bottom, isSheetOpen]);

  function reportHeight(overlay: Overlay, overlayHeight: number): void {
    // The filter sheet reports 0 when it closes; the others do so only while the screen is hidden.
    if (overlayHeight === 0 && overlay !== 'filterSheet') return;
    const storeHeight = (): void =>
      setHeights((current) => ({ ...current, [overlay]: overlayHeight }));
    // A sheet starts to slide in without waiting for the scene to be rebuilt around it.
    if (overlay === 'filterSheet' || overlay === 'focusSheet') startTransition(storeHeight);
    else storeHeight();
  }

  // A focus unmounts the filter bar, whose sheet then cannot report that it has closed.
  if (hasFocus && heights.filterSheet > 0) setHeights({ ...heights, filterSheet: 0 });

  const isMeasured = hasFocus || (heights.filterBar > 0 && heights.controls > 0);
  return { frame, isMeasured, isSheetOpen, reportHeight };
}
