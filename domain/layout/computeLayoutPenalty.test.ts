import type { Point } from '../types';
import { computeLayoutPenalty } from './computeLayoutPenalty';
import { completeSteps } from './steps';

const topLeft = { x: 0, y: 0 };
const topRight = { x: 100, y: 0 };
const bottomLeft = { x: 0, y: 200 };
const bottomRight = { x: 100, y: 200 };
const corners = [topLeft, topRight, bottomLeft, bottomRight];

function computePenalty(points: Point[], lines: [Point, Point][] = []) {
  return completeSteps(
    computeLayoutPenalty(
      points,
      lines.map(([start, end]) => ({ start, end })),
    ),
  );
}

describe('computeLayoutPenalty', () => {
  const diagonal: [Point, Point] = [topLeft, bottomRight];
  const basePenalty = computePenalty(corners);

  it('ignores lines that only share an endpoint', () => {
    expect(computePenalty(corners, [diagonal, [topLeft, topRight]])).toBe(basePenalty);
  });

  it('penalizes crossing lines', () => {
    expect(computePenalty(corners, [diagonal, [topRight, bottomLeft]])).toBeGreaterThan(
      basePenalty,
    );
  });

  it('penalizes a line through a dot', () => {
    expect(computePenalty([...corners, { x: 55, y: 100 }], [diagonal])).toBeGreaterThan(
      basePenalty,
    );
  });

  it('penalizes a landscape layout', () => {
    expect(computePenalty(corners.map(({ x, y }) => ({ x: y, y: x })))).toBeGreaterThan(
      basePenalty,
    );
  });
});
