import { version } from '../../package.json';
import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

testScreen('about', async (page) => {
  await launchApp(page, { path: '/settings' });
  await tapButton(page, /About Kithmap/);
  await expect(getVisibleText(page, `Version ${version}`)).toBeVisible();
});

testScreen('about-licenses', async (page) => {
  await launchApp(page, { path: '/about' });
  await getVisibleText(page, 'MIT License').scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Ionicons')).toBeInViewport();
});

testScreen('about-license-text', async (page) => {
  await launchApp(page, { path: '/about' });
  await tapButton(page, /Cormorant Garamond/);
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE Version 1.1');
});
