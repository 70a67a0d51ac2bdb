import { buildMapScene } from './buildMapScene';
import type { Camera } from './camera';
import { excludeOutliers } from './excludeOutliers';
import { computeFitCamera, type MapFrame } from './framing';
import type { MapModel } from './mapModel';

/** Below this scale, dots at the layout's usual spacing merge. */
const MIN_READABLE_SCALE = 0.09;
/** A connection within this distance of the focused person is always fitted. */
const MIN_OUTLIER_DISTANCE = 1100;

/** Whether `camera` shows everyone in focus as a separate dot with a name. */
function isFocusReadable(model: MapModel, camera: Camera, frame: MapFrame): boolean {
  if (camera.scale < MIN_READABLE_SCALE) return false;
  const nodes = model.framedNodes;
  const links = model.links.filter((link) => link.emphasis === 'highlighted');
  const { labels } = buildMapScene({ ...model, nodes, links }, camera, frame, 1);
  return labels.filter((label) => label.kind === 'name').length === nodes.length;
}

/**
 * Fits `model.framedNodes`. If that makes a focused person's connections unreadable, the most
 * distant ones stay out of view.
 */
export function computeModelCamera(model: MapModel, frame: MapFrame): Camera {
  const { framedNodes } = model;
  const camera = computeFitCamera(framedNodes, frame);
  const anchors = framedNodes.filter((node) => node.emphasis === 'highlighted');
  if (anchors.length !== 1 || isFocusReadable(model, camera, frame)) return camera;
  return computeFitCamera(excludeOutliers(framedNodes, anchors[0], MIN_OUTLIER_DISTANCE), frame);
}
