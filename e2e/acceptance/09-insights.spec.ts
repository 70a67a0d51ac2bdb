import { buildConnection, buildPerson } from '../../test/builders';
import { launchApp, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a person with no connections is listed as isolated', async ({ page }) => {
  await launchApp(page, {
    data: {
      people: ['Sam', 'Priya', 'Eli'].map((id) => buildPerson({ id })),
      connections: [buildConnection(['Sam', 'Priya'])],
    },
  });

  await openTab(page, 'Insights');

  const buttons = page.getByRole('group', { name: 'Isolated' }).getByRole('button');
  await expect(buttons).toHaveText([/Eli/, 'Show all on map']);
});
