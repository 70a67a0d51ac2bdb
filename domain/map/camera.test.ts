import {
  clampCamera,
  invertCamera,
  isSceneStale,
  toScreenPoint,
  toWorldPoint,
  zoomCamera,
} from './camera';

const IDENTITY = { x: 0, y: 0, scale: 1 };

it('keeps the world point under the focal point while zooming', () => {
  const focalPoint = { x: 120, y: 240 };

  const camera = zoomCamera({ x: 20, y: 40, scale: 0.5 }, focalPoint, 4, 0.1);

  expect(toWorldPoint(camera, focalPoint)).toEqual({ x: 200, y: 400 });
});

it.each([
  [100, 3],
  [0.001, 0.25],
])('limits a zoom by the factor %p to the scale %p', (factor, expectedScale) => {
  expect(zoomCamera(IDENTITY, { x: 0, y: 0 }, factor, 0.25).scale).toBe(expectedScale);
});

it('undoes a camera with its inverse', () => {
  const camera = { x: 30, y: -70, scale: 0.25 };

  const point = toScreenPoint(camera, toScreenPoint(invertCamera(camera), { x: 11, y: 13 }));

  expect(point).toEqual({ x: 11, y: 13 });
});

it('stops a pan when the content reaches the edge of the anchor area', () => {
  const limits = {
    contentBounds: { x: 0, y: 0, width: 100, height: 100 },
    anchorArea: { x: 40, y: 40, width: 300, height: 500 },
    minScale: 0.5,
  };

  expect(clampCamera({ x: 9000, y: -9000, scale: 1 }, limits)).toEqual({
    x: 340,
    y: -60,
    scale: 1,
  });
});

it.each([
  ['a pan within the overscan', { x: 100, y: -200, scale: 1 }, false],
  ['a pan beyond the overscan', { x: 101, y: 0, scale: 1 }, true],
  ['a zoom to less than double', { x: -180, y: -360, scale: 1.9 }, false],
  ['a zoom to double', { x: -200, y: -400, scale: 2 }, true],
  ['a zoom out beyond the overscan', { x: 80, y: 160, scale: 0.6 }, true],
])('decides whether %s makes the scene stale', (_, camera, isExpectedStale) => {
  expect(isSceneStale(IDENTITY, camera, { width: 400, height: 800 })).toBe(isExpectedStale);
});
