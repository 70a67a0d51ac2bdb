import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { tapButton } from './app';

/** Taps the visible restore button and picks a file with this content. */
export async function pickBackup(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Restore (a )?backup/);
  const file = {
    name: 'download',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}

export async function restoreBackup(page: Page, text: string) {
  await pickBackup(page, text);
  await tapButton(page, 'Replace all data');
  await page.getByText('Backup restored').waitFor();
}

/** Taps the export row of Settings and returns the downloaded file. */
export async function exportBackup(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, /^Export backup/);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
