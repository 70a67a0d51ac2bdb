import { getVisibleText, launchApp } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

testScreen('not-found', async (page) => {
  await launchApp(page, { path: '/unknown/link' });
  await expect(getVisibleText(page, 'This link leads nowhere')).toBeVisible();
});
