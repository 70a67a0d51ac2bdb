import { type LayoutTask, runLayoutTask } from './runLayoutTask';

const POSITIONS = { a: { x: 1, y: 2 } };

/** Creates a task of ten steps, each of which advances the clock by `stepMs`. */
function createTask(stepMs: number): LayoutTask {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  return (function* () {
    for (let step = 1; step <= 10; step++) {
      nowMs += stepMs;
      yield step / 10;
    }
    return POSITIONS;
  })();
}

afterEach(() => jest.restoreAllMocks());

describe('runLayoutTask', () => {
  it('resolves to the positions that the task returns', async () => {
    expect(await runLayoutTask(createTask(10))).toEqual(POSITIONS);
  });

  it.each([
    [1, []],
    [10, [0.3, 0.6, 0.9]],
  ])('with steps of %i ms reports the progress %j', async (stepMs, expectedValues) => {
    const values: number[] = [];

    await runLayoutTask(createTask(stepMs), { onProgress: (value) => values.push(value) });

    expect(values).toEqual(expectedValues);
  });

  it('lets timers run between time slices', async () => {
    const handleTimeout = jest.fn();
    setTimeout(handleTimeout, 0);

    await runLayoutTask(createTask(10));

    expect(handleTimeout).toHaveBeenCalled();
  });

  it('resolves to null when aborted between time slices', async () => {
    const controller = new AbortController();

    const result = runLayoutTask(createTask(10), { signal: controller.signal });
    controller.abort();

    expect(await result).toBeNull();
  });
});
