import type { Point, Size } from '../types';
import type { Rect } from './rect';

// The functions that gestures call on the UI thread are worklets. A worklet is not
// hoisted: it must be declared before the worklets that call it.

/** Maps world coordinates to the screen: `screen = world * scale + (x, y)`. */
export type Camera = { x: number; y: number; scale: number };

export type CameraLimits = {
  /** The bounding box of the people shown, in world coordinates. */
  contentBounds: Rect;
  /** The part of the screen that `contentBounds` must always reach into. */
  anchorArea: Rect;
  minScale: number;
};

const MAX_SCALE = 3;
/** The margin that is drawn on each side of the viewport, as a fraction of its size. */
const OVERSCAN_RATIO = 0.25;
const MAX_SCENE_STRETCH = 2;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function toScreenPoint(camera: Camera, point: Point): Point {
  'worklet';
  return { x: point.x * camera.scale + camera.x, y: point.y * camera.scale + camera.y };
}

export function toWorldPoint(camera: Camera, point: Point): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

export function toWorldRect(camera: Camera, rect: Rect): Rect {
  'worklet';
  const { x, y } = toWorldPoint(camera, rect);
  return { x, y, width: rect.width / camera.scale, height: rect.height / camera.scale };
}

export function invertCamera({ x, y, scale }: Camera): Camera {
  return { x: -x / scale, y: -y / scale, scale: 1 / scale };
}

export function isSameCamera(first: Camera, second: Camera): boolean {
  return first.x === second.x && first.y === second.y && first.scale === second.scale;
}

export function translateCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  'worklet';
  return { x: camera.x + deltaX, y: camera.y + deltaY, scale: camera.scale };
}

/** Multiplies the scale by `factor`, keeping the world point under `focalPoint` in place. */
export function zoomCamera(
  camera: Camera,
  focalPoint: Point,
  factor: number,
  minScale: number,
): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, Math.min(minScale, camera.scale), MAX_SCALE);
  const worldPoint = toWorldPoint(camera, focalPoint);
  return { x: focalPoint.x - worldPoint.x * scale, y: focalPoint.y - worldPoint.y * scale, scale };
}

export function clampCamera({ x, y, scale }: Camera, limits: CameraLimits): Camera {
  'worklet';
  const { contentBounds: content, anchorArea: area } = limits;
  return {
    x: clamp(
      x,
      area.x - (content.x + content.width) * scale,
      area.x + area.width - content.x * scale,
    ),
    y: clamp(
      y,
      area.y - (content.y + content.height) * scale,
      area.y + area.height - content.y * scale,
    ),
    scale,
  };
}

/** Returns the viewport with its overscan, in whole points because `Svg` truncates its size. */
export function getSceneBounds({ width, height }: Size): Rect {
  'worklet';
  const marginX = Math.floor(width * OVERSCAN_RATIO);
  const marginY = Math.floor(height * OVERSCAN_RATIO);
  return {
    x: -marginX,
    y: -marginY,
    width: Math.floor(width) + 2 * marginX,
    height: Math.floor(height) + 2 * marginY,
  };
}

/** Whether `camera` has left the overscan of `sceneCamera`, or has doubled or halved its scale. */
export function isSceneStale(sceneCamera: Camera, camera: Camera, size: Size): boolean {
  'worklet';
  const stretch = camera.scale / sceneCamera.scale;
  if (stretch >= MAX_SCENE_STRETCH || stretch <= 1 / MAX_SCENE_STRETCH) return true;
  const scene = toWorldRect(sceneCamera, getSceneBounds(size));
  const topLeft = toScreenPoint(camera, scene);
  const right = topLeft.x + scene.width * camera.scale;
  const bottom = topLeft.y + scene.height * camera.scale;
  return topLeft.x > 0 || topLeft.y > 0 || right < size.width || bottom < size.height;
}
