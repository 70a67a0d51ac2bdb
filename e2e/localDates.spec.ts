import { buildEntry, buildPerson } from '../test/builders';
import { getVisibleText, launchApp, relaunchApp, setAppState, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getEntryEditor, openTodayEntry } from './support/journal';

test('an entry written at 00:30 in Auckland keeps its date in Los Angeles', async ({
  page,
  context,
}) => {
  // The `timezoneId` option is fixed for a context, and a new context has a new database.
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.clock.install({ time: '2027-03-10T00:30+13:00' });
  await launchApp(page, { scenario: 'empty', path: '/journal' });
  await openTodayEntry(page);
  await getEntryEditor(page).fill('Late flight.');
  await expect(getVisibleText(page, 'Saved')).toBeVisible();

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await relaunchApp(page, '/journal');
  await expect(getVisibleText(page, 'Tuesday, March 9')).toBeVisible();
  await tapButton(page, /Late flight/);

  await expect(page).toHaveURL(/\/entry\/2027-03-10/);
  await expect(getEntryEditor(page)).toHaveValue('Late flight.');
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  const data = {
    people: [buildPerson()],
    entries: [buildEntry({ id: 'lunch', date: '2027-02-08' })],
    entryPeople: [{ entryId: 'lunch', personId: 'sam', note: null }],
  };

  test('2027-02-08 is 40 days before 2027-03-20, across the start of daylight saving time', async ({
    page,
  }) => {
    await page.clock.install({ time: '2027-03-20T00:10-04:00' });

    await launchApp(page, { path: '/people', data });

    await expect(page.getByRole('button', { name: 'Sam Rivera' })).toContainText('40 days ago');
  });

  test('days since the last meeting update on foreground', async ({ page }) => {
    await page.clock.install({ time: '2027-03-20T12:00-04:00' });
    await launchApp(page, { path: '/people', data });

    await setAppState(page, 'background');
    await page.clock.setSystemTime('2027-03-22T08:00-04:00');
    await setAppState(page, 'active');

    await expect(page.getByRole('button', { name: 'Sam Rivera' })).toContainText('42 days ago');
  });

  test('the Today card updates at midnight', async ({ page }) => {
    await page.clock.install({ time: '2027-03-20T23:30-04:00' });
    await launchApp(page, { path: '/journal', data });
    await expect(getVisibleText(page, 'Saturday, March 20')).toBeVisible();

    await page.clock.fastForward('30:00');

    await expect(getVisibleText(page, 'Sunday, March 21')).toBeVisible();
  });
});
