import { computeRadialLayout } from './computeRadialLayout';

/** The width of a card on a phone that is 320 points wide. */
const WIDTH = 286;
const NEIGHBOR_COUNTS = [1, 2, 3, 4, 5, 6, 7, 12, 40, 500];

describe('computeRadialLayout', () => {
  it.each([
    [0, 0, 0],
    [5, 5, 0],
    [12, 12, 0],
    [40, 12, 28],
    [500, 12, 36],
  ])('draws %i neighbors as %i named and %i unnamed dots', (count, namedCount, unnamedCount) => {
    const { namedPoints, unnamedPoints } = computeRadialLayout(count, WIDTH);

    expect([namedPoints.length, unnamedPoints.length]).toEqual([namedCount, unnamedCount]);
  });

  it.each(NEIGHBOR_COUNTS)('keeps the named dots of %i neighbors 44 points apart', (count) => {
    const { center, namedPoints } = computeRadialLayout(count, WIDTH);

    const distances = [center, ...namedPoints].flatMap((first, index) =>
      namedPoints.slice(index).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(44);
  });

  it.each(NEIGHBOR_COUNTS)('leaves a margin for names around %i neighbors', (count) => {
    const { height, namedPoints } = computeRadialLayout(count, WIDTH);

    const margins = namedPoints.flatMap(({ x, y }) => [x, y, WIDTH - x, height - y]);

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(36);
  });
});
