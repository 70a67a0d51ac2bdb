import type { Page } from '@playwright/test';

import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

async function openPerson(page: Page, name: string, scenario = 'sample') {
  await launchApp(page, { scenario, path: '/people' });
  await page.getByRole('searchbox').fill(name);
  await getVisibleText(page, /^Results/).waitFor();
  await tapButton(page, new RegExp(`^${name}`));
  await expect(getVisibleText(page, 'Keep in touch')).toBeVisible();
}

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

for (const scenario of ['sample', 'long-text']) {
  testScreen(`people-${scenario}`, async (page) => {
    await launchApp(page, { scenario, path: '/people' });
    await page.getByRole('radio', { name: 'Closeness' }).tap();
    await expect(getVisibleText(page, /^40 people/)).toBeVisible();
  });
}

testScreen('people-empty', async (page) => {
  await launchApp(page, { scenario: 'empty', path: '/people' });
  await expect(getVisibleText(page, 'Who do you know?')).toBeVisible();
});

testScreen('people-results', async (page) => {
  await launchApp(page, { path: '/people' });
  await page.getByRole('searchbox').fill('mar');
  await expect(getVisibleText(page, /^Results/)).toBeVisible();
});

testScreen('people-no-results', async (page) => {
  await launchApp(page, { path: '/people' });
  await page.getByRole('searchbox').fill('xylophone');
  await expect(getVisibleText(page, 'No one matches')).toBeVisible();
});

testScreen('person', (page) => openPerson(page, 'Sam Rivera'));
testScreen('person-unconnected', (page) => openPerson(page, 'Eli Stone'));
testScreen('person-long-text', (page) => openPerson(page, 'Maximiliana', 'long-text'));

testScreen('person-details', async (page) => {
  await openPerson(page, 'Sam Rivera');
  await scrollToHeading(page, 'Details');
  await expect(getVisibleText(page, 'Mia, 7')).toBeInViewport();
});

testScreen('person-delete', async (page) => {
  await openPerson(page, 'Sam Rivera');
  await tapButton(page, 'Delete person');
  await expect(getVisibleText(page, 'Delete Sam Rivera?')).toBeVisible();
});

testScreen('person-not-found', async (page) => {
  await launchApp(page, { scenario: 'empty', path: '/person/deleted' });
  await expect(getVisibleText(page, 'This person isn’t on your map')).toBeVisible();
});

testScreen('person-form', async (page) => {
  await openPerson(page, 'Sam Rivera');
  await tapButton(page, 'Edit person');
  await expect(page.getByRole('textbox', { name: 'Kids' })).toHaveValue('Mia, 7');
});

testScreen('person-form-long-text', async (page) => {
  await openPerson(page, 'Maximiliana', 'long-text');
  await tapButton(page, 'Edit person');
  await expect(getVisibleText(page, '100 / 100')).toBeVisible();
});

testScreen('person-form-invalid', async (page) => {
  await launchApp(page, { scenario: 'empty', path: '/person/new' });
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Enter a name.')).toBeVisible();
});

testScreen('person-form-notices', async (page) => {
  const deviceValues = { 'personDraft:new': { name: 'Sam Rivera' } };
  await launchApp(page, { path: '/person/new', deviceValues });
  await expect(getVisibleText(page, 'Someone else has this name')).toBeVisible();
});

testScreen('person-form-contacts-denied', async (page) => {
  await launchApp(page, { scenario: 'contacts-denied', path: '/person/new' });
  await tapButton(page, 'Copy from Contacts');
  await page.getByRole('radio', { name: 'Their own interval' }).tap();
  await expect(getVisibleText(page, 'Kithmap can’t see your contacts')).toBeVisible();
});

testScreen('person-form-write-error', async (page) => {
  await launchApp(page, { scenario: 'disk-full', path: '/person/new' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Duarte');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('out of space');
});
