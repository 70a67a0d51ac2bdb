import { getVisibleText, launchApp, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { buildHubData, focusPath, focusPerson } from '../support/recall';
import { testScreen } from '../support/testScreen';

const FOCUS_STATES = [
  { name: 'focus', personName: 'Sam Rivera', text: /^Renewal moves to March/ },
  { name: 'focus-never-met', personName: 'Eli Stone', text: /^Nothing yet/ },
  { name: 'focus-shared-entry', personName: 'Tomás Ortega', text: 'Open the entry' },
  { name: 'focus-long-text', scenario: 'long-text', personName: 'Maximiliana', text: 'See all' },
];

for (const { name, scenario, personName, text } of FOCUS_STATES) {
  testScreen(name, async (page) => {
    await launchApp(page, { scenario });
    await focusPerson(page, personName);
    await expect(getVisibleText(page, text)).toBeVisible();
  });
}

testScreen('focus-expanded', async (page) => {
  await launchApp(page, { data: buildHubData(40) });
  await focusPerson(page, 'Alex Moreno');
  await tapButton(page, /See all/);
  await expect(getVisibleText(page, 'Connections · 40')).toBeVisible();
});

const PATH_STATES = [
  { name: 'path', source: 'Hana Sato', target: 'Noor Haddad', text: /^3 steps/ },
  { name: 'path-mutual', source: 'Leo Brandt', target: 'Tomás Ortega', text: 'They both know · 2' },
  { name: 'path-many-steps', source: 'June Park', target: 'Émile Roy', text: /^\d+ steps/ },
  { name: 'path-none', source: 'Hana Sato', target: 'Eli Stone', text: 'No path yet' },
  {
    name: 'path-long-text',
    scenario: 'long-text',
    source: 'Sunny',
    target: 'Noor Haddad',
    text: /^3 steps/,
  },
];

for (const { name, scenario, source, target, text } of PATH_STATES) {
  testScreen(name, async (page) => {
    await launchApp(page, { scenario });
    await focusPath(page, source, target);
    await expect(getVisibleText(page, text)).toBeVisible();
  });
}

for (const connectionCount of [1, 5, 12, 40]) {
  testScreen(`radial-map-${connectionCount}`, async (page) => {
    await launchApp(page, { path: '/person/hub', data: buildHubData(connectionCount) });
    await page.getByTestId('radial-map').scrollIntoViewIfNeeded();
    await expect(page.getByTestId('radial-map')).toContainText('Sam');
  });
}

testScreen('radial-map-0', async (page) => {
  await launchApp(page, { path: '/person/hub', data: buildHubData(0) });
  await expect(getVisibleText(page, /^Nothing yet/)).toBeVisible();
});
