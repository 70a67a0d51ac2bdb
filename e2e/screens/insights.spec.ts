import { buildConnection, buildPerson } from '../../test/builders';
import { getVisibleText, launchApp } from '../support/app';
import { expect } from '../support/fixtures';
import { testScreen } from '../support/testScreen';

const SEPARATE_GROUPS = {
  people: ['Sam', 'Priya', 'Jon', 'Eli'].map((id) => buildPerson({ id, isOverdueExempt: true })),
  connections: [buildConnection(['Sam', 'Priya']), buildConnection(['Jon', 'Eli'])],
  groups: [
    { id: 'work', name: 'Northwind', color: '#86BDDC' },
    { id: 'club', name: 'Climbing', color: '#E39AA6' },
  ],
  personGroups: [
    { personId: 'Sam', groupId: 'work' },
    { personId: 'Priya', groupId: 'work' },
    { personId: 'Jon', groupId: 'club' },
  ],
};

const STATES = [
  { name: 'insights', text: 'Met lately' },
  { name: 'insights-middle', text: 'Eli Stone', occurrence: -1 },
  { name: 'insights-long-text', scenario: 'long-text', text: 'They hold a cluster together' },
  { name: 'insights-empty', scenario: 'empty', text: 'Nothing to see yet' },
  {
    name: 'insights-nothing-to-report',
    data: SEPARATE_GROUPS,
    text: 'You’re in touch with everyone.',
  },
  {
    name: 'insights-groups',
    data: SEPARATE_GROUPS,
    text: '1 person, linked only to people in no group',
  },
  { name: 'insights-overdue-list', path: '/insight/overdue', text: 'Marta Kowal' },
  {
    name: 'insights-cluster-list',
    scenario: 'typical',
    path: '/insight/clusters',
    text: /\d+ in all/,
  },
  {
    name: 'insights-empty-list',
    scenario: 'empty',
    path: '/insight/overdue',
    text: 'Nothing to report',
  },
];

for (const { name, text, occurrence = 0, ...launchOptions } of STATES) {
  testScreen(name, async (page) => {
    await launchApp(page, { path: '/insights', ...launchOptions });
    const element = getVisibleText(page, text).nth(occurrence);
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport();
  });
}
