import { completeSteps, scaleProgress, visitInSteps } from './steps';

describe('visitInSteps', () => {
  it.each([
    [1, 1],
    [5_000, 2],
    [1_000_000, 4],
  ])('visits four items of cost %i in %i steps', (cost, expectedStepCount) => {
    expect([...visitInSteps(['a', 'b', 'c', 'd'], () => cost)]).toHaveLength(expectedStepCount);
  });

  it('resumes each step at the next item', () => {
    const visit = jest.fn((_item: string) => 5_000);

    completeSteps(visitInSteps(['a', 'b', 'c'], visit));

    expect(visit.mock.calls.map(([item]) => item)).toEqual(['a', 'b', 'c']);
  });
});

describe('scaleProgress', () => {
  function* generateSteps() {
    yield* [undefined, 0.5, undefined, 1];
    return 'result';
  }

  it('repeats the last scaled progress for steps that report none', () => {
    expect([...scaleProgress(generateSteps(), 0.5, 1)]).toEqual([0.5, 0.75, 0.75, 1]);
  });

  it('passes the result through', () => {
    expect(completeSteps(scaleProgress(generateSteps(), 0, 1))).toBe('result');
  });
});
