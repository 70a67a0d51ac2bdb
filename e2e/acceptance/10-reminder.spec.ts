import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { launchWithOverduePerson } from '../support/overduePerson';

test('a reminder set one minute ahead announces one overdue person', async ({ page }) => {
  await launchWithOverduePerson(page, '/settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await tapButton(page, /^Time/);
  await page.getByRole('textbox', { name: 'Time' }).fill('10:01');
  await page.clock.setSystemTime(new Date('2027-03-20T10:00'));
  await tapButton(page, 'Done');
  await expect
    .poll(() => page.evaluate(() => window.kithmapFakes.reminderScheduler.scheduledReminder))
    .toEqual({ time: '10:01', count: 1 });

  await page.clock.fastForward('01:00');

  const texts = await page.evaluate(() => window.kithmapFakes.reminderScheduler.deliveredTexts);
  expect(texts).toEqual(["1 person you haven't met in a while"]);
});
