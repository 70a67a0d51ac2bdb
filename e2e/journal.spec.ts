import { addDays } from '../domain/dates';
import { buildEntry, buildPerson } from '../test/builders';
import { getVisibleText, launchApp, relaunchApp, setAppState, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getEntryEditor, openTodayEntry, searchEntries } from './support/journal';

const CLIENT_NAMES = ['Ada', 'Bea', 'Cleo', 'Dara', 'Elif', 'Fay', 'Gus', 'Hana'];
const WALK_IN_NAME = 'Ivy';

test('a hair stylist logs nine clients, one of them a walk-in, then writes up yesterday', async ({
  page,
}) => {
  const allNames = [...CLIENT_NAMES, WALK_IN_NAME];
  const people = CLIENT_NAMES.map((id) => buildPerson({ id }));
  await launchApp(page, { path: '/journal', data: { people } });

  await openTodayEntry(page);
  await tapButton(page, 'Add people');
  for (const name of CLIENT_NAMES) await page.getByRole('checkbox', { name }).tap();
  await page.getByRole('searchbox').fill(WALK_IN_NAME);
  await tapButton(page, /^Add “Ivy”/);
  await tapButton(page, 'Done · 9');
  for (const name of allNames) await page.getByLabel(`Note about ${name}`).fill(`Trim for ${name}`);
  await tapButton(page, 'Back');

  await tapButton(page, 'Choose a day');
  await tapButton(page, 'Done');
  await getEntryEditor(page).fill('Ordered more toner.');
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Ordered more toner.')).toBeVisible();

  await relaunchApp(page, '/journal');
  await openTodayEntry(page);
  for (const name of allNames) {
    await expect(page.getByLabel(`Note about ${name}`)).toHaveValue(`Trim for ${name}`);
  }
});

test('typed text survives going to the background and a relaunch', async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T12:00' });
  await launchApp(page, { scenario: 'empty', path: '/entry/2027-01-08' });
  await getEntryEditor(page).waitFor();
  // With the clock paused, the autosave timer cannot be what saves the text.
  await page.clock.pauseAt('2027-01-08T13:00');

  await getEntryEditor(page).pressSequentially('Lunch with Sam');
  await setAppState(page, 'background');
  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  await page.clock.resume();
  await relaunchApp(page, '/entry/2027-01-08');

  await expect(getEntryEditor(page)).toHaveValue('Lunch with Sam');
});

test('a double tap on Today opens one editor', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/journal' });

  await page.getByRole('button', { name: /^Today / }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getEntryEditor(page)).toBeVisible();
  await expect(page.getByLabel('The day')).toHaveCount(1);
});

test('the editor grows with its text up to a limit', async ({ page }) => {
  await launchApp(page, { scenario: 'empty', path: '/entry/2020-01-08' });
  const editor = getEntryEditor(page);

  await editor.fill(Array(10).fill('Line').join('\n'));
  await expect(editor).toHaveJSProperty('clientHeight', 260);
  await editor.fill('Word '.repeat(20_000));
  await expect(editor).toHaveJSProperty('clientHeight', 338);
});

test('adding one person focuses their note', async ({ page }) => {
  await launchApp(page, { path: '/entry/2020-01-08', data: { people: [buildPerson()] } });

  await tapButton(page, 'Add people');
  await page.getByRole('checkbox', { name: 'Sam Rivera' }).tap();
  await tapButton(page, 'Done · 1');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await expect(page.getByLabel('Note about Sam Rivera')).toBeFocused();
});

test('a note of one line is one line tall', async ({ page }) => {
  const data = { people: [buildPerson()] };
  await launchApp(page, { path: '/entry/2020-01-08?personId=sam', data });
  const note = page.getByLabel('Note about Sam Rivera');

  await note.fill('Trim');

  await expect(note).toHaveJSProperty('clientHeight', 44);
});

test('search shows the note that matches, under the name of its person', async ({ page }) => {
  await launchApp(page, { path: '/journal' });

  await searchEntries(page, 'seed');

  await expect(getVisibleText(page, /^Arjun: Closed the seed round/)).toBeVisible();
});

test.describe('with 200 entries', () => {
  const entries = Array.from({ length: 200 }, (_, index) =>
    buildEntry({ date: addDays('2020-01-01', index), text: `Day ${index + 1}` }),
  );

  test.beforeEach(async ({ page }) => {
    await launchApp(page, { path: '/journal', data: { entries } });
    await getVisibleText(page, 'Day 200').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(getVisibleText(page, 'Day 1')).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('rows far from the viewport are not mounted', async ({ page }) => {
    await expect(getVisibleText(page, 'Day 100')).toHaveCount(0);
  });

  test('the list shows an edit at the same scroll position', async ({ page }) => {
    await getVisibleText(page, 'Day 1').tap();
    await getEntryEditor(page).fill('The first day');
    await tapButton(page, 'Back');

    await expect(getVisibleText(page, 'The first day')).toBeInViewport();
  });
});
