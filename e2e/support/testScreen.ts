import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const SETTLE_DELAY_MS = 400;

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
    await openState(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);

    if (project.name === 'e2e') expect(await findSeriousViolations(page)).toEqual([]);
    else await page.screenshot({ path: `screenshots/${viewport.width}/${name}.png` });
  });
}
