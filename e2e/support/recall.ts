import type { Page } from '@playwright/test';

import { SAMPLE_PEOPLE } from '../../dev/datasets/samplePeople';
import { buildConnection, buildPerson } from '../../test/builders';
import { tapButton } from './app';

/** Builds data in which the person with the id "hub" has `count` connections, at most 40. */
export function buildHubData(count: number) {
  const neighbors = SAMPLE_PEOPLE.slice(0, count).map(({ name, closeness }) =>
    buildPerson({ id: name, closeness }),
  );
  return {
    people: [buildPerson({ id: 'hub', name: 'Alex Moreno', closeness: 4 }), ...neighbors],
    connections: neighbors.map(({ id }, index) =>
      buildConnection(
        ['hub', id],
        index === 0 ? { label: 'introduced by', labelSourcePersonId: 'hub' } : {},
      ),
    ),
  };
}

/** Searches the open picker for `name` and chooses the row with that name. */
async function pickPerson(page: Page, name: string) {
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(name);
  await picker.getByRole('heading', { name: /^Results/ }).waitFor();
  await picker.getByRole('button', { name }).first().tap();
  await picker.waitFor({ state: 'detached' });
}

export async function focusPerson(page: Page, name: string) {
  await tapButton(page, 'Who are you meeting?');
  await pickPerson(page, name);
}

export async function focusPath(page: Page, sourceName: string, targetName: string) {
  await focusPerson(page, sourceName);
  await tapButton(page, 'Path to…');
  await pickPerson(page, targetName);
}
