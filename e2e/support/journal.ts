import type { Page } from '@playwright/test';

import { tapButton } from './app';

export function openTodayEntry(page: Page) {
  return tapButton(page, /^Today /);
}

export function getEntryEditor(page: Page) {
  return page.getByRole('textbox', { name: 'The day' });
}

export function searchEntries(page: Page, query: string) {
  return page.getByRole('searchbox', { name: 'Search entries' }).fill(query);
}
