import { buildPersonLattice, buildTestModel, buildTestScene } from '../../test/mapBuilders';
import { findPersonAt, listDragTargets } from './hitTest';

describe('findPersonAt', () => {
  const model = buildTestModel([{ id: 'sam', name: 'Samantha Rivera', x: 200, y: 300 }]);

  it.each([
    ['22 points from a dot', { x: 200, y: 278 }, 'sam'],
    ['23 points from a dot', { x: 200, y: 277 }, null],
    ['on the end of a name', { x: 240, y: 320 }, 'sam'],
  ])('resolves a touch %s', (_, point, expectedId) => {
    expect(findPersonAt(buildTestScene(model), point)).toBe(expectedId);
  });

  it('keeps a target of 44 points when zoomed out', () => {
    expect(findPersonAt(buildTestScene(model, { scale: 0.25 }), { x: 200, y: 216 })).toBe('sam');
  });

  it('prefers the nearest of two dots in reach', () => {
    const pair = buildTestModel([
      { id: 'a', x: 200, y: 300 },
      { id: 'b', x: 225, y: 300 },
    ]);

    expect(findPersonAt(buildTestScene(pair), { x: 214, y: 300 })).toBe('b');
  });
});

describe('listDragTargets', () => {
  it.each([
    [0.5, 9],
    [0.2, 0],
  ])(
    'at the zoom %p, lets %i of 9 people who are 100 points apart be dragged',
    (scale, expectedCount) => {
      const scene = buildTestScene(buildTestModel(buildPersonLattice(9, 100)), { scale });

      expect(listDragTargets(scene)).toHaveLength(expectedCount);
    },
  );

  it('lets two people on one spot be separated at 100%', () => {
    const model = buildTestModel([
      { id: 'a', x: 200, y: 300 },
      { id: 'b', x: 200, y: 300 },
    ]);

    expect(listDragTargets(buildTestScene(model))).toHaveLength(2);
  });
});
