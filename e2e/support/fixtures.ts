import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

const PREVIEW_FILE_PATH = /^\/(_expo|assets|node_modules)\/|\.bundle$/;

/** Collects logged errors, and requests for anything but the preview's own files. */
export function monitorContext(context: BrowserContext, baseUrl: string) {
  const violations: string[] = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol === 'blob:' || url.protocol === 'data:') return;
    const isPreviewFile =
      request.method() === 'GET' &&
      url.origin === new URL(baseUrl).origin &&
      (request.isNavigationRequest() || PREVIEW_FILE_PATH.test(url.pathname));
    if (!isPreviewFile) violations.push(`Request: ${request.method()} ${url}`);
  });
  context.on('console', (message) => {
    if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => violations.push(`Uncaught: ${webError.error().stack}`));
  return violations;
}

/** Playwright's `test`, failing on any violation that `monitorContext` collects. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const violations = monitorContext(context, baseURL);
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
