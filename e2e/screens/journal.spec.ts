import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { getEntryEditor, openTodayEntry, searchEntries } from '../support/journal';
import { testScreen } from '../support/testScreen';

function launchJournal(page: Page, scenario = 'sample') {
  return launchApp(page, { scenario, path: '/journal' });
}

async function openSampleEntry(page: Page, scenario?: string) {
  await launchJournal(page, scenario);
  await tapButton(page, /Walked the new space/);
  await expect(getEntryEditor(page)).toBeVisible();
}

testScreen('journal', async (page) => {
  await launchJournal(page);
  await expect(getVisibleText(page, 'Noor, Inès')).toBeVisible();
});

testScreen('journal-empty', async (page) => {
  await launchJournal(page, 'empty');
  await expect(getVisibleText(page, 'Your journal starts today')).toBeVisible();
});

testScreen('journal-today-written', async (page) => {
  await launchJournal(page);
  await openTodayEntry(page);
  await tapButton(page, 'Add people');
  await page.getByRole('checkbox', { name: 'Noor' }).tap();
  await tapButton(page, 'Done · 1');
  await page.getByLabel('Note about Noor').fill('Found a lighting supplier in Porto.');
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, /^Noor: Found a lighting/)).toBeVisible();
});

testScreen('journal-search', async (page) => {
  await launchJournal(page);
  await searchEntries(page, 'sam');
  await expect(getVisibleText(page, /^Call with Sam/)).toBeVisible();
});

testScreen('journal-no-results', async (page) => {
  await launchJournal(page);
  await searchEntries(page, 'zeppelin');
  await expect(getVisibleText(page, 'No entries found')).toBeVisible();
});

testScreen('journal-long-text', async (page) => {
  await launchJournal(page, 'long-text');
  await searchEntries(page, 'maximiliana');
  await expect(getVisibleText(page, /^Call with Sam/)).toBeVisible();
});

testScreen('journal-calendar', async (page) => {
  await launchJournal(page);
  await tapButton(page, 'Choose a day');
  await expect(getVisibleText(page, 'Which day?')).toBeVisible();
});

testScreen('journal-person-timeline', async (page) => {
  await openSampleEntry(page);
  await tapButton(page, /^Open Noor/);
  const oldestExcerpt = getVisibleText(page, /^Three viewings/);
  await oldestExcerpt.scrollIntoViewIfNeeded();
  await expect(oldestExcerpt).toBeInViewport();
});

testScreen('entry', (page) => openSampleEntry(page));

testScreen('entry-empty', async (page) => {
  await launchJournal(page);
  await openTodayEntry(page);
  await expect(getEntryEditor(page)).toBeEmpty();
});

testScreen('entry-long-text', async (page) => {
  await launchJournal(page, 'long-text');
  await searchEntries(page, 'long lunch');
  await tapButton(page, /Long lunch/);
  await expect(getVisibleText(page, 'People you met · 4')).toBeVisible();
});

testScreen('entry-remove-person', async (page) => {
  await openSampleEntry(page);
  await tapButton(page, /^Remove Noor/);
  await expect(getVisibleText(page, 'Remove Noor from this entry?')).toBeVisible();
});

testScreen('entry-delete', async (page) => {
  await openSampleEntry(page);
  await tapButton(page, 'Delete entry');
  await expect(getVisibleText(page, 'Delete this entry?')).toBeVisible();
});

testScreen('entry-save-failed', async (page) => {
  await openSampleEntry(page, 'disk-full');
  await getEntryEditor(page).fill('The opening moves to May.');
  await expect(getVisibleText(page, 'Not saved')).toBeVisible();
});

testScreen('entry-leave-unsaved', async (page) => {
  await openSampleEntry(page, 'disk-full');
  await getEntryEditor(page).fill('The opening moves to May.');
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Leave without saving?')).toBeVisible();
});

testScreen('entry-future-date', async (page) => {
  await launchApp(page, { path: '/entry/2999-01-01' });
  await expect(getVisibleText(page, 'Still to come')).toBeVisible();
});

testScreen('entry-invalid-date', async (page) => {
  await launchApp(page, { path: '/entry/2027-02-30' });
  await expect(getVisibleText(page, 'There’s no such day')).toBeVisible();
});
