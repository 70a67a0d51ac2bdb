let runningTaskCount = 0;

/**
 * Runs a `task` that opens a system picker, share sheet or prompt. Android reports the app as
 * backgrounded while one is open, so the app lock applies a longer timeout until `task` settles.
 */
export async function runExternalActivity<Result>(task: () => Promise<Result>): Promise<Result> {
  runningTaskCount += 1;
  try {
    return await task();
  } finally {
    runningTaskCount -= 1;
  }
}

export function isExternalActivityRunning(): boolean {
  return runningTaskCount > 0;
}
