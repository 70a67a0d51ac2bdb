import type { Page } from '@playwright/test';

import { createSampleSnapshot } from '../../dev/datasets/createSampleSnapshot';
import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

const { people, connections } = createSampleSnapshot('2027-01-08');
const [SAM, PRIYA, , HANA] = people;
const EDIT_PATH = `/connection/${connections[0].id}`;

function openNewConnection(page: Page, targetId: string, scenario = 'sample') {
  return launchApp(page, {
    scenario,
    path: `/connection/new?sourceId=${SAM.id}&targetId=${targetId}`,
  });
}

testScreen('connection-new', async (page) => {
  await openNewConnection(page, HANA.id);
  await page.getByRole('checkbox', { name: 'introduced by' }).tap();
  await expect(page.getByRole('radio', { name: 'Sam introduced by Hana' })).toBeChecked();
});

testScreen('connection-missing-person', async (page) => {
  await openNewConnection(page, '');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Choose the two people to connect.')).toBeVisible();
});

testScreen('connection-duplicate', async (page) => {
  await openNewConnection(page, PRIYA.id);
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Already connected')).toHaveCount(2);
});

testScreen('connection-disk-full', async (page) => {
  await openNewConnection(page, HANA.id, 'disk-full');
  await page.getByRole('checkbox', { name: 'colleague' }).tap();
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, /^Your phone is out of space/)).toBeVisible();
});

testScreen('connection-long-text', async (page) => {
  await launchApp(page, { scenario: 'long-text', path: EDIT_PATH });
  await expect(getVisibleText(page, '60 / 60')).toBeVisible();
});

testScreen('connection-remove', async (page) => {
  await launchApp(page, { path: EDIT_PATH });
  await tapButton(page, 'Remove connection');
  await expect(getVisibleText(page, 'Remove this connection?')).toBeVisible();
});

testScreen('connection-not-found', async (page) => {
  await launchApp(page, { path: '/connection/deleted' });
  await expect(getVisibleText(page, 'Connection not found')).toBeVisible();
});

testScreen('connection-section', async (page) => {
  await launchApp(page, { path: `/person/${SAM.id}` });
  const editButtons = page.getByRole('button', { name: /^Edit connection/ });
  await editButtons.nth(2).evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await expect(editButtons).toHaveCount(5);
});

testScreen('connection-list-long-text', async (page) => {
  await launchApp(page, { scenario: 'long-text', path: `/person/${PRIYA.id}/connections` });
  await expect(getVisibleText(page, 'Connections · 5')).toBeVisible();
});
