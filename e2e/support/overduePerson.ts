import type { Page } from '@playwright/test';

import { buildEntry, buildPerson } from '../../test/builders';
import { launchApp } from './app';

/** Launches at 10:00 on 2027-03-20 with one person, Sam Rivera, last met 40 days before. */
export async function launchWithOverduePerson(page: Page, path: string) {
  await page.clock.install({ time: new Date('2027-03-20T10:00') });
  await launchApp(page, {
    path,
    data: {
      people: [buildPerson()],
      entries: [buildEntry({ id: 'entry', date: '2027-02-08' })],
      entryPeople: [{ entryId: 'entry', personId: 'sam', note: null }],
    },
  });
}
