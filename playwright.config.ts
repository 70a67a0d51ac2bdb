import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';

const PORT = 8090;

/** The address of a running preview. Without it, the exported preview in dev/dist is served. */
const previewUrl = process.env.PREVIEW_URL;

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e' },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testMatch: 'screens/*.spec.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `serve dev/dist --single --no-clipboard --listen tcp://localhost:${PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PORT,
      },
});
