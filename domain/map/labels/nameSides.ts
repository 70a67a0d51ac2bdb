import type { Point, Size } from '../../types';
import { getOuterRadius, type Dot, type LabelAlignment } from '../drawing';
import { createCenteredRect, type Rect } from '../rect';

/** The direction from the dot to the label, and the label's shift in units of its own size. */
export type Side = { direction: Point; shift: Point; align: LabelAlignment };

/** In descending preference. */
export const MAIN_SIDES: Side[] = [
  { direction: { x: 0, y: 1 }, shift: { x: 0, y: 0.5 }, align: 'center' },
  { direction: { x: 0, y: -1 }, shift: { x: 0, y: -0.5 }, align: 'center' },
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: 0 }, align: 'start' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: 0 }, align: 'end' },
  { direction: { x: -0.6, y: 1 }, shift: { x: 0.5, y: 0.5 }, align: 'start' },
  { direction: { x: 0.6, y: 1 }, shift: { x: -0.5, y: 0.5 }, align: 'end' },
  { direction: { x: -0.6, y: -1 }, shift: { x: 0.5, y: -0.5 }, align: 'start' },
  { direction: { x: 0.6, y: -1 }, shift: { x: -0.5, y: -0.5 }, align: 'end' },
];
export const ALL_SIDES: Side[] = [
  ...MAIN_SIDES,
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: 0.4 }, align: 'start' },
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: -0.4 }, align: 'start' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: 0.4 }, align: 'end' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: -0.4 }, align: 'end' },
];
const NAME_GAP = 2.5;

export function getNameRect(dot: Dot, size: Size, { direction, shift }: Side): Rect {
  const distance = getOuterRadius(dot) + NAME_GAP;
  return createCenteredRect(
    dot.x + direction.x * distance + shift.x * size.width,
    dot.y + direction.y * distance + shift.y * size.height,
    size,
  );
}
