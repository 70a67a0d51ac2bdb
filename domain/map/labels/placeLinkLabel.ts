import { computeDistance } from '../../layout/geometry';
import type { Point, Size } from '../../types';
import { getOuterRadius, getPointAlong, type Dot, type Label, type Line } from '../drawing';
import { containsPoint, createCenteredRect, expandRect, type Rect } from '../rect';
import { chooseCandidate, type LabelSpace } from './labelSpace';
import { measureLabel } from './measureLabel';

const FRACTIONS = [0.5, 0.42, 0.58, 0.34, 0.66];
/** Leaves some of the line in sight on both sides of its pill. */
const END_CLEARANCE = 5;
const ARROW_CLEARANCE = 12;
const MIN_LINE_LENGTH = 56;
/** Beside a shorter line, it would be unclear which line a pill belongs to. */
const MIN_SIDE_LINE_LENGTH = 84;
const SIDE_GAPS = [2, 12];

function isClearOf(rect: Rect, dot: Dot, clearance: number): boolean {
  return !containsPoint(expandRect(rect, getOuterRadius(dot) + clearance), dot);
}

function listRectsOnLine(line: Line, size: Size): Rect[] {
  const targetClearance = line.link.isDirected ? ARROW_CLEARANCE : END_CLEARANCE;
  return FRACTIONS.map((fraction) => {
    const { x, y } = getPointAlong(line, fraction);
    return createCenteredRect(x, y, size);
  }).filter(
    (rect) =>
      isClearOf(rect, line.source, END_CLEARANCE) && isClearOf(rect, line.target, targetClearance),
  );
}

function listRectsBesideLine({ x, y }: Point, size: Size): Rect[] {
  return SIDE_GAPS.flatMap((gap) => [
    createCenteredRect(x, y - size.height / 2 - gap, size),
    createCenteredRect(x, y + size.height / 2 + gap, size),
  ]);
}

/** Places the pill of `line` on it, or just above or below it if the pill is too long for that. */
export function placeLinkLabel(line: Line, space: LabelSpace, textScale: number): Label | null {
  const { id, label: text, emphasis } = line.link;
  const length = computeDistance(line.source, line.target);
  if (!text || length < MIN_LINE_LENGTH) return null;
  const size = measureLabel('link', text, textScale);

  const candidates = listRectsOnLine(line, size);
  if (emphasis === 'highlighted' || (candidates.length === 0 && length >= MIN_SIDE_LINE_LENGTH)) {
    candidates.push(...listRectsBesideLine(getPointAlong(line, 0.5), size));
  }
  // A pill is opaque, so the lines beneath it do not matter.
  const choice = chooseCandidate(space, {
    container: space.labelArea,
    candidates,
    getRect: (rect) => rect,
    acceptedCoverage: Infinity,
  });
  return choice && { kind: 'link', id, text, rect: choice.rect, emphasis };
}
