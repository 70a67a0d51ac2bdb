import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildConnection, buildEntry, buildPerson } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import * as notFoundModule from '../PersonNotFoundScreen';

const DATA = {
  people: [
    buildPerson({ phone: '+1 202 555 0143', email: 'sam@northwind.example' }),
    buildPerson({ id: 'priya' }),
  ],
  connections: [buildConnection(['sam', 'priya'])],
};

describe('with nine people on one entry, each with a note', () => {
  const personIds = ['Ada', 'Bea', 'Cleo', 'Dara', 'Elif', 'Fay', 'Gus', 'Hana', 'Ivy'];
  const data = {
    people: personIds.map((id) => buildPerson({ id })),
    entries: [buildEntry({ id: 'salon', date: '2020-01-08', text: 'Fully booked.' })],
    entryPeople: personIds.map((personId) => ({
      entryId: 'salon',
      personId,
      note: `Trim for ${personId}`,
    })),
  };

  it.each(personIds)('shows only the note of %s as last discussed', async (personId) => {
    await renderApp(`/person/${personId}`, { data });

    const lastDiscussed = await screen.findByRole('button', { name: /Last discussed/ });

    expect(lastDiscussed).toHaveTextContent(`Last discussedJan 8, 2020Trim for ${personId}`);
  });
});

it.each([
  [/Phone/, 'tel:+12025550143'],
  [/E-mail/, 'mailto:sam@northwind.example'],
])('opens the link %s as %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/person/sam', { data: DATA });

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('says so if no mail app opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderApp('/person/sam', { data: DATA });

  fireEvent.press(await screen.findByRole('link', { name: /E-mail/ }));

  expect(await screen.findByText('No mail app could be opened.')).toBeOnTheScreen();
});

it.each([
  [{}, 'Every 30 days'],
  [{ overdueDaysOverride: 1 }, 'Every day'],
  [{ isOverdueExempt: true }, 'No reminders'],
])('shows the interval of a person with %j as "%s"', async (overrides, expectedText) => {
  await renderApp('/person/sam', { data: { people: [buildPerson(overrides)] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says what a deletion removes and that entry text stays', async () => {
  await renderApp('/person/sam', { data: DATA });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete person' }));

  expect(await screen.findByText(/1 connection .* text of each entry stays/)).toBeOnTheScreen();
});

it('leaves after a deletion, without a not-found screen in between', async () => {
  const renderNotFound = jest.spyOn(notFoundModule, 'PersonNotFoundScreen');
  await renderApp('/person/sam', { data: DATA });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete person' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByRole('tab', { name: 'People' })).toBeOnTheScreen();
  expect(renderNotFound).not.toHaveBeenCalled();
});

it.each(['/person/deleted', '/person/deleted/edit'])('shows not-found for %s', async (path) => {
  await renderApp(path, { data: DATA });

  expect(await screen.findByText('This person isn’t on your map')).toBeOnTheScreen();
});
