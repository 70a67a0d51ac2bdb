import type { Page } from '@playwright/test';

import { buildPerson } from '../../test/builders';
import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { countShapes, getDotCenter } from '../support/map';
import { longPressPoint, tapPoint } from '../support/touch';

const people = [
  buildPerson({ id: 'sam', name: 'Sam Rivera' }),
  buildPerson({ id: 'priya', name: 'Priya Nair' }),
];

async function startConnection(page: Page, sourceName: string, targetName: string) {
  await longPressPoint(page, await getDotCenter(page, sourceName));
  await expect(getVisibleText(page, /^Tap someone \w+ knows$/)).toBeVisible();
  await tapPoint(page, await getDotCenter(page, targetName));
}

test('connecting two people draws a labeled line, and only once', async ({ page }) => {
  await launchApp(page, { data: { people } });

  await startConnection(page, 'Sam Rivera', 'Priya Nair');
  await page.getByRole('textbox', { name: 'How they connect' }).fill('introduced by');
  await tapButton(page, 'Save');

  await expect(page.getByTestId('map-canvas').getByText('introduced by')).toBeVisible();
  expect(await countShapes(page, 'lines-normal')).toBe(1);

  await startConnection(page, 'Priya Nair', 'Sam Rivera');

  await expect(getVisibleText(page, 'Already connected')).toBeVisible();
});
