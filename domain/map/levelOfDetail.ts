import type { MapModel } from './mapModel';

export type LevelOfDetail = {
  dotScale: number;
  dimmedDotScale: number;
  textScale: number;
  /** Whether names and link labels are shown. Group names always are. */
  hasLabels: boolean;
  hasShortNames: boolean;
  /** Whether the dots are too dense to leave room for group names between them. */
  isOverview: boolean;
};

/** Below this zoom dots shrink, though more slowly than the distances between them. */
const FULL_DOT_ZOOM = 0.65;
const DOT_SHRINK_EXPONENT = 0.78;
const MIN_DOT_SCALE = 0.07;
/** The floor of the dot scale for this many undimmed people; it falls as their number grows. */
const SPARSE_DOT_SCALE = 0.8;
const SPARSE_NODE_COUNT = 12;
const MAX_SPARSE_ENLARGEMENT = 1.7;
const MIN_CROWDED_LABEL_ZOOM = 0.5;
const FULL_TEXT_ZOOM = 0.5;
const COMPACT_TEXT_SCALE = 0.88;
const MAX_OVERVIEW_ZOOM = MIN_CROWDED_LABEL_ZOOM;
const MIN_OVERVIEW_COUNT = 100;
const FULL_NAME_ZOOM = 0.45;
const MAX_FULL_NAME_COUNT = 20;

export function getLevelOfDetail(model: MapModel, zoom: number): LevelOfDetail {
  const nodeCount = model.framedNodes.length;
  const zoomedDotScale = Math.max(
    MIN_DOT_SCALE,
    Math.min(1, (zoom / FULL_DOT_ZOOM) ** DOT_SHRINK_EXPONENT),
  );
  const minDotScale = SPARSE_DOT_SCALE * Math.min(1, Math.sqrt(SPARSE_NODE_COUNT / nodeCount));
  return {
    dotScale: Math.max(
      zoomedDotScale,
      Math.min(minDotScale, MAX_SPARSE_ENLARGEMENT * zoomedDotScale),
    ),
    dimmedDotScale: zoomedDotScale,
    textScale: zoom < FULL_TEXT_ZOOM && nodeCount > SPARSE_NODE_COUNT ? COMPACT_TEXT_SCALE : 1,
    hasLabels: !model.isCrowded || zoom >= MIN_CROWDED_LABEL_ZOOM,
    isOverview: zoom < MAX_OVERVIEW_ZOOM && nodeCount > MIN_OVERVIEW_COUNT,
    hasShortNames: zoom < FULL_NAME_ZOOM && nodeCount > MAX_FULL_NAME_COUNT,
  };
}
