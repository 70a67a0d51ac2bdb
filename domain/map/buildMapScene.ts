import { batchShapes, type Shapes } from './batchShapes';
import { getSceneBounds, toScreenPoint, toWorldRect, type Camera } from './camera';
import { createDot, type Dot, type Label, type Line, type Region } from './drawing';
import type { MapFrame } from './framing';
import { addExitAnchors } from './labels/addExitAnchors';
import { placeLabels } from './labels/placeLabels';
import { shortenNames } from './labels/shortenNames';
import { getLevelOfDetail, type LevelOfDetail } from './levelOfDetail';
import type { MapLink, MapModel, MapNode } from './mapModel';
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

/** Above this count, lines cannot be told apart, so a sample of them looks the same. */
const MAX_LINE_COUNT = 3000;
const MAX_REGION_COUNT = 40;
const MIN_REGION_RADIUS = 6;
const LABEL_EDGE_MARGIN = 5;

/** Returns an even sample of `links` that keeps every highlighted one. */
function sampleLinks(links: readonly MapLink[]): readonly MapLink[] {
  const stride = Math.ceil(links.length / MAX_LINE_COUNT);
  if (stride <= 1) return links;
  return links.filter((link, index) => index % stride === 0 || link.emphasis === 'highlighted');
}

function projectGraph(
  model: MapModel,
  camera: Camera,
  bounds: Rect,
  detail: LevelOfDetail,
): Pick<MapScene, 'dots' | 'lines'> {
  const worldBounds = toWorldRect(camera, bounds);
  const dotsByIndex = new Array<Dot | null>(model.personCount).fill(null);

  function projectNode(node: MapNode): Dot {
    const dotScale = node.emphasis === 'dimmed' ? detail.dimmedDotScale : detail.dotScale;
    const dot = createDot(node, toScreenPoint(camera, node), dotScale);
    dotsByIndex[node.index] = dot;
    return dot;
  }

  const dots = model.nodes.filter((node) => containsPoint(worldBounds, node)).map(projectNode);
  const links =
    dots.length === model.nodes.length
      ? model.links
      : model.links.filter((link) => intersectsSegment(worldBounds, link.source, link.target));
  const lines = sampleLinks(links).map((link) => ({
    source: dotsByIndex[link.source.index] ?? projectNode(link.source),
    target: dotsByIndex[link.target.index] ?? projectNode(link.target),
    link,
  }));
  return { dots, lines };
}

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
  const detail = getLevelOfDetail(model, camera.scale);
  const textScale = detail.textScale * fontScale;

  const { dots, lines } = projectGraph(model, camera, bounds, detail);
  const regions = projectRegions(model.regions, camera, bounds);
  const labeledDots = detail.hasLabels ? dots : [];
  const namedDots = detail.hasShortNames ? shortenNames(labeledDots) : labeledDots;
  const labels = placeLabels({
    dots: model.hasFocus ? addExitAnchors(namedDots, lines, frame.freeArea) : namedDots,
    lines: detail.hasLabels ? lines : [],
    regions,
    bounds,
    visibleArea: frame.freeArea,
    edgeMargin: LABEL_EDGE_MARGIN,
    obstacles: frame.obstacles,
    textScale,
    isOverview: detail.isOverview,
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
