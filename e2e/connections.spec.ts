import type { Page } from '@playwright/test';

import type { Connection } from '../domain/types';
import { buildConnection, buildPerson } from '../test/builders';
import { getVisibleText, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getElementCenter } from './support/map';
import { SMALL_MAP } from './support/smallMap';

const people = [
  buildPerson({ id: 'sam', name: 'Sam Rivera' }),
  buildPerson({ id: 'priya', name: 'Priya Nair' }),
];
const INTRODUCTION = buildConnection(['sam', 'priya'], {
  label: 'introduced by',
  labelSourcePersonId: 'sam',
});

function openPerson(page: Page, personId: string, connections: Connection[] = []) {
  return launchApp(page, { path: `/person/${personId}`, data: { people, connections } });
}

function getLabelInput(page: Page) {
  return page.getByRole('textbox', { name: 'How they connect' });
}

test('a directed label reads the same on the screens of both people', async ({ page }) => {
  await openPerson(page, 'sam');
  await tapButton(page, 'Add connection');
  await tapButton(page, 'Choose who they know');
  await tapButton(page, /^Priya Nair/);
  await page.getByRole('checkbox', { name: 'introduced by' }).tap();
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Priya Nair/ })).toContainText(
    'Sam introduced by Priya',
  );

  await tapButton(page, /^Priya Nair/);

  await expect(page.getByRole('button', { name: /^Sam Rivera/ })).toContainText(
    'Sam introduced by Priya',
  );
});

test('"Save and add another" reuses the first person and the label', async ({ page }) => {
  await openPerson(page, 'sam');
  await tapButton(page, 'Add connection');
  await getLabelInput(page).fill('teammate');
  await tapButton(page, 'Choose who they know');
  await tapButton(page, /^Priya Nair/);

  await tapButton(page, 'Save and add another');
  await page.getByRole('searchbox').fill('Leo Brandt');
  await tapButton(page, /^Add .*Leo Brandt/);
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Teammate')).toHaveCount(2);
});

test('the picker does not offer the person at the other end', async ({ page }) => {
  await openPerson(page, 'sam');
  await tapButton(page, 'Add connection');

  await tapButton(page, 'Choose who they know');

  await expect(page.getByRole('dialog').getByRole('button', { name: /Sam|Priya/ })).toHaveText([
    /Priya Nair/,
  ]);
});

test('a reversed duplicate pair offers to edit the stored connection', async ({ page }) => {
  await openPerson(page, 'priya', [INTRODUCTION]);
  await tapButton(page, 'Add connection');
  await tapButton(page, 'Choose who they know');
  await tapButton(page, /^Sam Rivera/);
  await tapButton(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Already connected');

  await tapButton(page, 'Edit this connection');

  await expect(page.getByRole('radio', { name: 'Sam introduced by Priya' })).toBeChecked();
});

test('an edited direction shows on the person’s screen', async ({ page }) => {
  await openPerson(page, 'sam', [INTRODUCTION]);
  await tapButton(page, 'Edit connection with Priya Nair');

  await page.getByRole('radio', { name: 'Priya introduced by Sam' }).tap();
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Priya Nair/ })).toContainText(
    'Priya introduced by Sam',
  );
});

test('a connection is removed after a confirmation', async ({ page }) => {
  await openPerson(page, 'sam', [INTRODUCTION]);
  await tapButton(page, 'Edit connection with Priya Nair');

  await tapButton(page, 'Remove connection');
  await tapButton(page, 'Remove');

  await expect(getVisibleText(page, 'No connections yet')).toBeVisible();
});

test('a changed form keeps its label when leaving is cancelled', async ({ page }) => {
  await openPerson(page, 'sam');
  await tapButton(page, 'Add connection');
  await getLabelInput(page).fill('cousin');

  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');

  await expect(getLabelInput(page)).toHaveValue('cousin');
});

test('a list of 500 connections mounts only some of its rows', async ({ page }) => {
  const neighbors = Array.from({ length: 500 }, (_, index) => buildPerson({ id: `p${index}` }));
  const connections = neighbors.map(({ id }) => buildConnection(['sam', id]));
  await launchApp(page, {
    path: '/person/sam',
    data: { people: [...people, ...neighbors], connections },
  });

  await tapButton(page, 'All 500 connections');

  await expect(
    page.getByRole('button', { name: 'Edit connection with p11', exact: true }),
  ).toBeVisible();
  expect(await page.getByRole('button', { name: /^Edit connection/ }).count()).toBeLessThan(50);
});

test('a toast leaves the header above it usable', async ({ page }) => {
  await launchApp(page, { data: SMALL_MAP, path: '/connection/new?sourceId=sam&targetId=priya' });
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  const { x, y } = await getElementCenter(closeButton);
  await tapButton(page, 'Save');
  await page.getByRole('status').waitFor();

  // A locator's tap would wait until nothing covers the button.
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('heading', { name: 'Add connection' })).toBeHidden();
});
