import type { DeviceValueDefinition } from '../deviceValues';
import { toWorldRect, type Camera } from './camera';
import { computeRevealCamera, type MapFrame } from './framing';
import { findNearestPoint } from './hitTest';
import type { MapFilter } from './mapFilter';
import type { MapModel } from './mapModel';
import { containsPoint, getCenter, intersectsSegment } from './rect';

/** The view that the user chose, and the filter under which they chose it. */
type Viewport = { camera: Camera; filterKey: string };

/** While it is null, the camera fits the people shown. */
export const MAP_VIEWPORT: DeviceValueDefinition<Viewport | null> = {
  key: 'mapViewport',
  defaultValue: null,
};

/** Identifies `filter` without the thousands of ids that its person set can hold. */
export function getFilterKey({ personSet, ...criteria }: MapFilter): string {
  const { name, personIds = [] } = personSet ?? {};
  return JSON.stringify([criteria, name, personIds.length, personIds[0]]);
}

/** Returns `camera` if it shows any dot or line, otherwise one that shows the nearest person. */
export function keepContentInView(camera: Camera, model: MapModel, frame: MapFrame): Camera {
  const view = toWorldRect(camera, frame.freeArea);
  const hasContentInView =
    model.nodes.some((node) => containsPoint(view, node)) ||
    model.links.some((link) => intersectsSegment(view, link.source, link.target));
  if (hasContentInView) return camera;

  const nearestNode = findNearestPoint(model.nodes, getCenter(view), Infinity);
  return nearestNode ? computeRevealCamera(camera, [nearestNode], frame) : camera;
}
