import { TEST_FRAME } from '../../test/mapBuilders';
import { toScreenPoint } from './camera';
import { computeFitCamera, computeRevealCamera } from './framing';
import { containsPoint } from './rect';

const IDENTITY = { x: 0, y: 0, scale: 1 };
const CORNERS = [
  { x: -500, y: -1200 },
  { x: 500, y: 1200 },
];

describe('computeFitCamera', () => {
  it('centers a single person at 100%', () => {
    expect(computeFitCamera([{ x: 15, y: -34 }], TEST_FRAME)).toEqual({ x: 200, y: 500, scale: 1 });
  });

  it('fits people above a sheet', () => {
    const freeArea = { x: 0, y: 0, width: 430, height: 400 };

    const camera = computeFitCamera(CORNERS, { ...TEST_FRAME, freeArea });

    expect(CORNERS.map((point) => Math.round(toScreenPoint(camera, point).y))).toEqual([56, 344]);
  });

  it('keeps people out from under a button', () => {
    const button = { x: 366, y: 876, width: 64, height: 56 };

    const camera = computeFitCamera(CORNERS, { ...TEST_FRAME, obstacles: [button] });

    expect(containsPoint(button, toScreenPoint(camera, CORNERS[1]))).toBe(false);
  });
});

describe('computeRevealCamera', () => {
  it('does not move for a person who is in view', () => {
    expect(computeRevealCamera(IDENTITY, [{ x: 200, y: 300 }], TEST_FRAME)).toEqual(IDENTITY);
  });

  it('pans just far enough to show a person', () => {
    expect(computeRevealCamera(IDENTITY, [{ x: 576, y: 300 }], TEST_FRAME)).toEqual({
      x: -200,
      y: 0,
      scale: 1,
    });
  });

  it('fits people who need a smaller scale', () => {
    expect(computeRevealCamera(IDENTITY, CORNERS, TEST_FRAME).scale).toBeCloseTo(0.322);
  });
});
