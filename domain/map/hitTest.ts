import { sizes } from '../../constants/theme';
import type { Point } from '../types';
import type { MapScene } from './buildMapScene';
import { toScreenPoint, toWorldPoint } from './camera';
import { containsPoint, createSquare } from './rect';
import { createSpatialGrid } from './spatialGrid';

/** A person whom one finger can move, in world coordinates. */
export type DragTarget = Point & { id: string; name: string };

export const TOUCH_RADIUS = sizes.touchTarget / 2;

/** Dots that are closer than this on both axes cannot be told apart by a finger. */
const FINGER_WIDTH = 30;
/** More dots than this cannot be a finger apart on a phone. */
const MAX_DRAG_TARGET_COUNT = 600;

export function findNearestPoint<Item extends Point>(
  items: readonly Item[],
  point: Point,
  maxDistance: number,
): Item | null {
  'worklet';
  let nearestItem: Item | null = null;
  let minDistance = maxDistance;
  for (const item of items) {
    const distance = Math.hypot(item.x - point.x, item.y - point.y);
    if (distance <= minDistance) {
      nearestItem = item;
      minDistance = distance;
    }
  }
  return nearestItem;
}

/** Returns the id of the person whose name is at `worldPoint`, else that of the nearest dot. */
export function findPersonAt(scene: MapScene, worldPoint: Point): string | null {
  const point = toScreenPoint(scene.camera, worldPoint);
  const label = scene.labels.find(
    ({ kind, rect }) => kind === 'name' && containsPoint(rect, point),
  );
  return (label ?? findNearestPoint(scene.dots, point, TOUCH_RADIUS))?.id ?? null;
}

/**
 * Returns the dots that are `FINGER_WIDTH` from all others. From 100% zoom it returns all of them,
 * so that two people who were dropped at one position can be separated again.
 */
export function listDragTargets({ dots, camera, bounds }: MapScene): DragTarget[] {
  if (dots.length > MAX_DRAG_TARGET_COUNT) return [];
  const grid = createSpatialGrid(bounds);
  const squares = dots.map((dot) => createSquare(dot, FINGER_WIDTH / 2));
  squares.forEach(grid.insertRect);
  return dots
    .filter((_, index) => camera.scale >= 1 || !grid.findOverlap(squares[index], squares[index]))
    .map((dot) => ({ id: dot.id, name: dot.name, ...toWorldPoint(camera, dot) }));
}
