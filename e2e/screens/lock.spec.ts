import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from '../support/app';
import { relockApp } from '../support/appLock';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

async function tapLockSwitch(page: Page, scenario: string) {
  await launchApp(page, { scenario, path: '/settings' });
  await getVisibleText(page, 'About Kithmap').scrollIntoViewIfNeeded();
  await page.getByRole('switch', { name: 'App lock' }).tap();
}

testScreen('lock', async (page) => {
  await launchApp(page, { scenario: 'locked' });
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

testScreen('lock-over-content', async (page) => {
  await launchApp(page, { scenario: 'locked', path: '/people' });
  await tapButton(page, 'Unlock');
  await page.getByRole('tab', { name: 'People' }).waitFor();
  await relockApp(page);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

testScreen('lock-failed', async (page) => {
  await launchApp(page, { scenario: 'unlock-failed' });
  await expect(page.getByRole('alert')).toContainText('Couldn’t confirm it’s you');
});

testScreen('lock-setting-on', async (page) => {
  await tapLockSwitch(page, 'sample');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

testScreen('lock-setting-no-passcode', async (page) => {
  await tapLockSwitch(page, 'no-passcode');
  await expect(page.getByRole('dialog', { name: 'Set a passcode first' })).toBeVisible();
});

testScreen('lock-setting-disk-full', async (page) => {
  await tapLockSwitch(page, 'disk-full');
  await expect(page.getByRole('alert')).toContainText('out of space');
});

testScreen('lock-setting-paused', async (page) => {
  await launchApp(page, { scenario: 'passcode-removed', path: '/settings' });
  await getVisibleText(page, 'About Kithmap').scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Paused until this phone has a passcode')).toBeVisible();
});
