import type { LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns the options that launch the Chromium in `CHROMIUM_PATH` or, failing that, on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
