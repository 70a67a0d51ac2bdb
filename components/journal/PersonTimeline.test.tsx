import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../domain/dates';
import { buildEntry, buildPerson } from '../../test/builders';
import { renderWithProviders } from '../../test/renderApp';
import { PersonTimeline } from './PersonTimeline';

const VISIT_TEXTS = Array.from({ length: 300 }, (_, index) => `Sam, visit ${index + 1}`);

/** Renders Sam's timeline. `texts` are the entries that Sam and Eli both attended, newest first. */
async function renderTimeline(texts: string[]) {
  const people = [
    buildPerson({ id: 'sam', name: 'Sam Rivera' }),
    buildPerson({ id: 'eli', name: 'Eli Stone' }),
  ];
  const entries = texts.map((text, index) =>
    buildEntry({ date: addDays('2027-01-05', -index), text }),
  );
  const entryPeople = entries.flatMap((entry) =>
    people.map((person) => ({ entryId: entry.id, personId: person.id, note: null })),
  );
  await renderWithProviders(<PersonTimeline personId="sam" />, {
    data: { people, entries, entryPeople },
  });
}

it('says what to do if the person has no entries', async () => {
  await renderTimeline([]);

  expect(await screen.findByText(/No entries yet/)).toBeOnTheScreen();
});

it('shows only the paragraphs about the person', async () => {
  await renderTimeline(['Eli is moving.\nSam renewed.']);

  expect(await screen.findByText('Sam renewed.')).toBeOnTheScreen();
});

it('lists an entry about someone else without its text', async () => {
  await renderTimeline(['Eli is moving.']);

  expect(await screen.findByText('Nothing written about them.')).toBeOnTheScreen();
  expect(screen.queryByText(/moving/)).toBeNull();
});

it('mounts only the latest five of 300 entries', async () => {
  await renderTimeline(VISIT_TEXTS);

  await screen.findByText('Journal · 300');

  expect(screen.getAllByText(/^Sam, visit/)).toHaveLength(5);
});

it('shows earlier entries on request', async () => {
  await renderTimeline(VISIT_TEXTS);

  fireEvent.press(await screen.findByRole('button', { name: 'Show earlier entries' }));

  expect(await screen.findByText('Sam, visit 30')).toBeOnTheScreen();
});
