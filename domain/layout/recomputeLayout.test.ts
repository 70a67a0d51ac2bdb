import { buildTestGraph } from '../../test/builders';
import { computeCentroid, computeDistance } from './geometry';
import { recomputeLayout } from './recomputeLayout';
import { completeSteps } from './steps';

describe('recomputeLayout', () => {
  const graph = buildTestGraph(
    ['a', 'b', 'hidden'],
    [
      ['a', 'b'],
      ['b', 'hidden'],
    ],
  );
  const saved = { a: { x: 1000, y: 400 }, b: { x: 3000, y: 600 }, hidden: { x: 0, y: 0 } };

  it.each([
    [[], []],
    [
      ['a', 'b'],
      ['a', 'b'],
    ],
    [['a', 'deleted'], ['a']],
  ])('given personIds %j returns positions for %j', (personIds, expectedIds) => {
    expect(Object.keys(completeSteps(recomputeLayout(graph, saved, personIds)))).toEqual(
      expectedIds,
    );
  });

  it('discards the previous distances', () => {
    const { a, b } = completeSteps(recomputeLayout(graph, saved, ['a', 'b']));

    expect(computeDistance(a, b)).toBeCloseTo(150);
  });

  it('keeps the previous centroid', () => {
    const { a, b } = completeSteps(recomputeLayout(graph, saved, ['a', 'b']));

    expect(computeDistance(computeCentroid([a, b]), { x: 2000, y: 500 })).toBeCloseTo(0);
  });

  it('keeps 56 points from a hidden dot at the position it would have chosen', () => {
    const hidden = completeSteps(recomputeLayout(graph, saved, ['a', 'b'])).a;

    const { a } = completeSteps(recomputeLayout(graph, { ...saved, hidden }, ['a', 'b']));

    expect(computeDistance(a, hidden)).toBeGreaterThanOrEqual(56);
  });
});
