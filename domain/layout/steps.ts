/** A resumable computation. It yields between steps, with its progress from 0 to 1 if known. */
export type Steps<Result = void> = Generator<number | undefined, Result, void>;

/** Processes one item and returns its cost: about the number of inner loop iterations. */
type Visitor<Item> = (item: Item, index: number) => number;

/** A few milliseconds of work on Hermes. */
const COST_PER_STEP = 10_000;
const BASE_COST_PER_ITEM = 5;

/** Returns the index of the first item that did not fit in the step. */
function runStep<Item>(items: readonly Item[], startIndex: number, visit: Visitor<Item>): number {
  let index = startIndex;
  for (let cost = 0; cost < COST_PER_STEP && index < items.length; index++) {
    cost += BASE_COST_PER_ITEM + visit(items[index], index);
  }
  return index;
}

/** Visits every item, including those appended meanwhile, in steps of bounded cost. */
export function* visitInSteps<Item>(items: readonly Item[], visit: Visitor<Item>): Steps {
  for (let index = 0; index < items.length;) {
    index = runStep(items, index, visit);
    yield;
  }
}

/** Maps the progress of `steps` onto the range from `start` to `end`, and yields it every step. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Generator<number, Result, void> {
  let progress = 0;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    progress = step.value ?? progress;
    yield Math.min(end, start + (end - start) * progress);
  }
}

/** Runs `steps` to the end without pausing, for callers that need not handle input meanwhile. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
