import type { Positions } from '../types';

/** Yields its progress from 0 to 1 after each short step, and returns the positions it computed. */
export type LayoutTask = Generator<number, Positions, void>;

type RunOptions = {
  /** Called between time slices, so never for a task that ends within the first. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
};

/** A timer can wait for the next frame, so shorter slices would spend most of the time idle. */
export const TIME_SLICE_MS = 24;

/** Runs `task` in time slices, between which input is handled. Resolves to null if aborted. */
export async function runLayoutTask(
  task: LayoutTask,
  { onProgress, signal }: RunOptions = {},
): Promise<Positions | null> {
  while (!signal?.aborted) {
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadlineMs) step = task.next();
    if (step.done) return step.value;

    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return null;
}
