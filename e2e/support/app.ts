import type { Page } from '@playwright/test';

import type { DeviceValues } from '../../domain/deviceValues';
import type { Snapshot } from '../../domain/types';
import { buildSnapshot } from '../../test/builders';

type LaunchOptions = {
  scenario?: string;
  path?: string;
  /** Seeds the scenario's database with these rows instead of its own. */
  data?: Partial<Snapshot>;
  deviceValues?: DeviceValues;
};

const LAUNCH_TIMEOUT_MS = 90_000;

function waitForFirstScreen(page: Page) {
  return page
    .locator('[role=tab], [role=button]')
    .first()
    .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

export async function launchApp(page: Page, options: LaunchOptions = {}) {
  const { scenario = 'sample', path = '/', data, deviceValues } = options;
  await page.addInitScript(
    ({ snapshot, deviceValues }) => {
      window.kithmapScenarioOverrides = {
        ...(snapshot && { createSnapshot: () => snapshot }),
        ...(deviceValues && { deviceValues }),
      };
    },
    { snapshot: data && buildSnapshot(data), deviceValues },
  );
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
  await waitForFirstScreen(page);
}

/** Stands in for a force-quit and a new launch: only what is in the database survives. */
export async function relaunchApp(page: Page, path = '/') {
  await page.goto(path);
  await waitForFirstScreen(page);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

/** Taps the button with exactly this accessible name, or the one that matches a pattern. */
export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Locates text on the current screen; the screens beneath it stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  const outsideHiddenScreens = page.locator(':visible:not([aria-hidden=true] *)');
  return page.getByText(text, { exact: true }).and(outsideHiddenScreens);
}

/** React Native's AppState follows the page's visibility in a browser. */
export function setAppState(page: Page, status: 'active' | 'background') {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    status === 'active' ? 'visible' : 'hidden',
  );
}
