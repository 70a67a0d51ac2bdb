import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import type { Snapshot } from '../../domain/types';
import { buildEntry, buildPerson } from '../../test/builders';
import { renderWithProviders } from '../../test/renderApp';
import { PersonPicker } from './PersonPicker';

async function renderPicker(
  data: Partial<Snapshot>,
  props?: Partial<ComponentProps<typeof PersonPicker>>,
) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  const { connection } = await renderWithProviders(
    <PersonPicker title="Choose" {...handlers} {...props} />,
    { data },
  );
  await screen.findByRole('searchbox');
  return { ...handlers, connection };
}

function buildPeople(...names: string[]) {
  return names.map((id) => buildPerson({ id }));
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

describe('PersonPicker', () => {
  it('narrows the list to the matches of the query', async () => {
    await renderPicker({ people: buildPeople('Sam', 'Zoë') });

    typeQuery('zoe');

    await screen.findByText('Results · 1');
    expect(screen.getByText('Zoë')).toBeOnTheScreen();
  });

  it('shows the field that matched', async () => {
    await renderPicker({
      people: buildPeople('Sam'),
      fieldDefs: [{ id: 'company', name: 'Company', type: 'text', order: 0 }],
      fieldValues: [{ personId: 'Sam', fieldId: 'company', value: 'Harbor Freightworks' }],
    });

    typeQuery('freight');

    expect(await screen.findByText('Company: Harbor Freightworks')).toBeOnTheScreen();
  });

  it('tells equal names apart by group and last met', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 12));
    await renderPicker({
      people: ['first', 'second'].map((id) => buildPerson({ id, name: 'Sam Lee' })),
      groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
      personGroups: [{ personId: 'second', groupId: 'work' }],
      entries: [buildEntry({ id: 'entry', date: '2027-01-05' })],
      entryPeople: [{ entryId: 'entry', personId: 'second', note: null }],
    });

    const rows = await screen.findAllByRole('button', { name: /Sam Lee/ });

    expect(rows[0]).toHaveTextContent(/Work.*last met 3 days ago/);
    expect(rows[1]).toHaveTextContent(/not met yet/);
  });

  it('leaves out excludedIds', async () => {
    await renderPicker({ people: buildPeople('Sam', 'Eli') }, { excludedIds: ['Sam'] });

    await screen.findByText('Eli');

    expect(screen.queryByText('Sam')).toBeNull();
  });

  it('lists pinnedIds first', async () => {
    await renderPicker({ people: buildPeople('Eli', 'Sam') }, { pinnedIds: ['Sam'] });

    const [firstName] = await screen.findAllByText(/^(Eli|Sam)$/);

    expect(firstName).toHaveTextContent('Sam');
  });

  it('selects only the first of two rows pressed together', async () => {
    const { onSelect, onClose } = await renderPicker({ people: buildPeople('Sam', 'Eli') });

    fireEvent.press(await screen.findByText('Sam'));
    fireEvent.press(screen.getByText('Eli'));

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onSelect.mock.calls).toEqual([['Sam']]);
  });

  it('creates a person from the typed name and selects them', async () => {
    const { onSelect, connection } = await renderPicker({}, { canCreate: true });

    typeQuery(' Nina Holt ');
    fireEvent.press(await screen.findByText('Add “Nina Holt”'));

    await waitFor(() => expect(onSelect).toHaveBeenCalled());
    expect(await connection.getAllAsync('SELECT id, name FROM people', [])).toEqual([
      { id: onSelect.mock.calls[0][0], name: 'Nina Holt' },
    ]);
  });

  it('warns that the typed name belongs to an excluded person', async () => {
    await renderPicker({ people: buildPeople('Sam') }, { canCreate: true, excludedIds: ['Sam'] });

    typeQuery('sam');

    expect(await screen.findByText('As another person with this name')).toBeOnTheScreen();
  });

  it('focuses the search field if a person can only be created', async () => {
    await renderPicker({}, { canCreate: true });

    expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
  });

  it('keeps the typed name if the person cannot be saved', async () => {
    const { connection } = await renderPicker({}, { canCreate: true });
    await connection.execAsync('PRAGMA query_only = ON');

    typeQuery('Nina');
    fireEvent.press(await screen.findByText('Add “Nina”'));

    await screen.findByRole('alert');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Nina');
  });

  it('offers a retry if the search fails', async () => {
    const { connection } = await renderPicker({ people: buildPeople('Sam') });
    await connection.execAsync('DROP TABLE fieldValues');

    typeQuery('sam');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
