import type { Point } from '../../types';
import { getOuterRadius, type Dot, type Label, type LabelAlignment } from '../drawing';
import { createCenteredRect } from '../rect';
import { DOT_MARGIN, type LabelSpace } from './labelSpace';
import { measureLabel } from './measureLabel';

/** The direction from the dot to the label, and the label's shift in units of its own size. */
type Side = { direction: Point; shift: Point; align: LabelAlignment };

const SIDES: Side[] = [
  { direction: { x: 0, y: 1 }, shift: { x: 0, y: 0.5 }, align: 'center' },
  { direction: { x: 0, y: -1 }, shift: { x: 0, y: -0.5 }, align: 'center' },
  { direction: { x: 1, y: 0 }, shift: { x: 0.5, y: 0 }, align: 'start' },
  { direction: { x: -1, y: 0 }, shift: { x: -0.5, y: 0 }, align: 'end' },
  { direction: { x: -0.6, y: 1 }, shift: { x: 0.5, y: 0.5 }, align: 'start' },
  { direction: { x: 0.6, y: 1 }, shift: { x: -0.5, y: 0.5 }, align: 'end' },
  { direction: { x: -0.6, y: -1 }, shift: { x: 0.5, y: -0.5 }, align: 'start' },
  { direction: { x: 0.6, y: -1 }, shift: { x: -0.5, y: -0.5 }, align: 'end' },
];
const NAME_GAP = DOT_MARGIN + 0.5;
/** One raster cell is a line that only grazes a corner of the label. */
const MAX_UNBACKED_COVERAGE = 1;

/** Places the name of `dot` on the free side that the fewest lines cross. */
export function placeName(dot: Dot, space: LabelSpace, textScale: number): Label | null {
  const { id, name: text, emphasis, x, y } = dot;
  if (text === '') return null;
  const size = measureLabel('name', text, textScale);
  const distance = getOuterRadius(dot) + NAME_GAP;

  const choice = space.chooseCandidate({
    anchor: dot,
    candidates: SIDES,
    getRect: ({ direction, shift }) =>
      createCenteredRect(
        x + direction.x * distance + shift.x * size.width,
        y + direction.y * distance + shift.y * size.height,
        size,
      ),
    acceptedCoverage: 0,
  });
  if (!choice) return null;

  const { rect, candidate, coverage } = choice;
  const hasBacking = coverage > MAX_UNBACKED_COVERAGE;
  return { kind: 'name', id, text, rect, emphasis, align: candidate.align, hasBacking };
}
