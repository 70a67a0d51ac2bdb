import type { Point, Size } from '../types';
import { toScreenPoint, translateCamera, type Camera, type CameraLimits } from './camera';
import { computeBounds, containsPoint, expandRect, getCenter, type Rect } from './rect';

/** The geometry of the map on the screen. */
export type MapFrame = {
  size: Size;
  /** The part of `size` that no bar or sheet covers. */
  freeArea: Rect;
  /** Buttons that reach into `freeArea` from below. */
  obstacles: readonly Rect[];
};

/** Reserves space for the names of the outermost dots. */
const FIT_PADDING = { x: 38, y: 32 };
/** Few people are drawn with larger dots and full names, which need more. */
const SPARSE_FIT_PADDING = { x: 54, y: 56 };
const MAX_SPARSE_POINT_COUNT = 16;
const MAX_PADDING_RATIO = 0.18;
const MAX_FIT_SCALE = 1;
const OBSTACLE_CLEARANCE = 24;
const OBSTACLE_STEP = 12;
/** The user can zoom out to this fraction of the scale that fits everyone. */
const MIN_SCALE_RATIO = 0.5;

function getPaddedArea({ freeArea }: MapFrame, pointCount: number): Rect {
  const padding = pointCount <= MAX_SPARSE_POINT_COUNT ? SPARSE_FIT_PADDING : FIT_PADDING;
  const paddingX = Math.min(padding.x, freeArea.width * MAX_PADDING_RATIO);
  const paddingY = Math.min(padding.y, freeArea.height * MAX_PADDING_RATIO);
  return expandRect(freeArea, -paddingX, -paddingY);
}

function fitBounds(bounds: Rect, area: Rect): Camera {
  const scale = Math.min(MAX_FIT_SCALE, area.width / bounds.width, area.height / bounds.height);
  const source = getCenter(bounds);
  const target = getCenter(area);
  return { x: target.x - source.x * scale, y: target.y - source.y * scale, scale };
}

/** Raises the bottom of the area until `computeCamera` leaves no point under an obstacle. */
function avoidObstacles(
  points: readonly Point[],
  frame: MapFrame,
  computeCamera: (area: Rect) => Camera,
): Camera {
  const obstacles = frame.obstacles.map((obstacle) => expandRect(obstacle, OBSTACLE_CLEARANCE));
  const isObstructed = (camera: Camera): boolean =>
    obstacles.some((obstacle) =>
      points.some((point) => containsPoint(obstacle, toScreenPoint(camera, point))),
    );

  let area = getPaddedArea(frame, points.length);
  while (area.height > OBSTACLE_STEP && isObstructed(computeCamera(area))) {
    area = { ...area, height: area.height - OBSTACLE_STEP };
  }
  return computeCamera(area);
}

/** Returns the camera that centers `points` in the free area, at no more than 100%. */
export function computeFitCamera(points: readonly Point[], frame: MapFrame): Camera {
  const bounds = computeBounds(points);
  return avoidObstacles(points, frame, (area) => fitBounds(bounds, area));
}

/** Pans `camera` just enough to show `points`, or fits them if they need a smaller scale. */
export function computeRevealCamera(
  camera: Camera,
  points: readonly Point[],
  frame: MapFrame,
): Camera {
  const bounds = computeBounds(points);
  const { x, y } = toScreenPoint(camera, bounds);
  const width = bounds.width * camera.scale;
  const height = bounds.height * camera.scale;

  return avoidObstacles(points, frame, (area) => {
    if (width > area.width || height > area.height) return fitBounds(bounds, area);
    const deltaX = Math.max(area.x - x, Math.min(0, area.x + area.width - x - width));
    const deltaY = Math.max(area.y - y, Math.min(0, area.y + area.height - y - height));
    return translateCamera(camera, deltaX, deltaY);
  });
}

export function computeCameraLimits(points: readonly Point[], frame: MapFrame): CameraLimits {
  const contentBounds = computeBounds(points);
  const anchorArea = getPaddedArea(frame, points.length);
  const minScale = fitBounds(contentBounds, anchorArea).scale * MIN_SCALE_RATIO;
  return { contentBounds, anchorArea, minScale };
}
