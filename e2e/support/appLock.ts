import type { Page } from '@playwright/test';

import { setAppState } from './app';

/** Returns from two minutes in the background and cancels the prompt. The lock must be on. */
export async function relockApp(page: Page) {
  await page.evaluate(() =>
    window.kithmapFakes.deviceAuthenticator.queuedResults.push('cancelled'),
  );
  await setAppState(page, 'background');
  await page.clock.setSystemTime(Date.now() + 120_000);
  await setAppState(page, 'active');
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
}
