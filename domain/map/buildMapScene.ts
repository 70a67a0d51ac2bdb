import { batchShapes, type Shapes } from './batchShapes';
import { getSceneBounds, toScreenPoint, toWorldRect, type Camera } from './camera';
import { createDot, type Dot, type Label, type Line, type Region } from './drawing';
import type { MapFrame } from './framing';
import { placeLabels } from './labels/placeLabels';
import { shortenNames } from './labels/shortenNames';
import { getLevelOfDetail } from './levelOfDetail';
import type { MapModel, MapNode } from './mapModel';
import { containsPoint, expandRect, intersectsSegment, type Rect } from './rect';

/** What is drawn for one camera, in the screen coordinates of that camera. */
export type MapScene = {
  camera: Camera;
  /** The viewport with its overscan. */
  bounds: Rect;
  dots: Dot[];
  lines: Line[];
  regions: Region[];
  shapes: Shapes;
  labels: Label[];
  textScale: number;
};

const MAX_REGION_COUNT = 24;
const MIN_REGION_RADIUS = 10;

function projectRegions(regions: readonly Region[], camera: Camera, bounds: Rect): Region[] {
  return regions
    .map((region) => ({
      ...region,
      ...toScreenPoint(camera, region),
      radiusX: region.radiusX * camera.scale,
      radiusY: region.radiusY * camera.scale,
    }))
    .filter((region) => Math.max(region.radiusX, region.radiusY) >= MIN_REGION_RADIUS)
    .filter((region) => containsPoint(expandRect(bounds, region.radiusX, region.radiusY), region))
    .slice(0, MAX_REGION_COUNT);
}

/** Culls `model` to the overscan of `camera`, picks the level of detail and places the labels. */
export function buildMapScene(
  model: MapModel,
  camera: Camera,
  frame: MapFrame,
  fontScale: number,
): MapScene {
  const bounds = getSceneBounds(frame.size);
  const worldBounds = toWorldRect(camera, bounds);
  const detail = getLevelOfDetail(model, camera.scale);
  const textScale = detail.textScale * fontScale;

  const dotsByNode = new Map<MapNode, Dot>();
  function getDot(node: MapNode): Dot {
    let dot = dotsByNode.get(node);
    if (!dot) {
      const dotScale = node.emphasis === 'dimmed' ? detail.dimmedDotScale : detail.dotScale;
      dot = createDot(node, toScreenPoint(camera, node), dotScale);
      dotsByNode.set(node, dot);
    }
    return dot;
  }

  const dots = model.nodes.filter((node) => containsPoint(worldBounds, node)).map(getDot);
  const lines = model.links
    .filter((link) => intersectsSegment(worldBounds, link.source, link.target))
    .map((link) => ({ source: getDot(link.source), target: getDot(link.target), link }));
  const regions = projectRegions(model.regions, camera, bounds);
  const labeledDots = detail.hasLabels ? dots : [];
  const labels = placeLabels({
    dots: detail.hasShortNames ? shortenNames(labeledDots) : labeledDots,
    lines: detail.hasLabels ? lines : [],
    regions,
    bounds,
    visibleArea: frame.freeArea,
    obstacles: frame.obstacles,
    textScale,
  });

  return {
    camera,
    bounds,
    dots,
    lines,
    regions,
    shapes: batchShapes(dots, lines),
    labels,
    textScale,
  };
}
