import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const SETTLE_DELAY_MS = 400;

/** Reserves the status bar and home indicator of the phones that have these screen widths. */
const SAFE_AREA_INSETS = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  430: { top: 59, bottom: 34 },
};

async function emulateSafeArea(page: Page, width: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[width] });
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Declares one state of a screen. The e2e project checks it with axe, and each screenshot project
 * saves it as screenshots/<width>/<name>.png. `openState` ends by asserting that the state shows.
 */
export function testScreen(name: string, openState: (page: Page) => Promise<void>) {
  test(`screen: ${name}`, async ({ page, viewport }, { project }) => {
    await emulateSafeArea(page, viewport.width);
    await openState(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);

    if (project.name === 'e2e') expect(await findSeriousViolations(page)).toEqual([]);
    else await page.screenshot({ path: `screenshots/${viewport.width}/${name}.png` });
  });
}
