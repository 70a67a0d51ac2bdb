import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { Snapshot } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectMapFocus } from '../../store/mapFocusSlice';
import { buildConnection, buildEntry, buildPerson } from '../../test/builders';
import { renderWithProviders } from '../../test/renderApp';
import { Button } from '../ui/Button';
import { FocusSheet } from './FocusSheet';
import { useMapFocusActions } from './useMapFocusActions';

const PAIR: Partial<Snapshot> = {
  people: [buildPerson({ id: 'Sam' }), buildPerson({ id: 'Eli' })],
  connections: [buildConnection(['Sam', 'Eli'])],
  entries: [buildEntry({ id: 'entry' })],
  entryPeople: [
    { entryId: 'entry', personId: 'Sam', note: 'Wants pricing.' },
    { entryId: 'entry', personId: 'Eli', note: null },
  ],
};

function FocusSheetHost() {
  const focus = useAppSelector(selectMapFocus);
  const { focusPerson } = useMapFocusActions();
  if (focus?.kind !== 'person') return <Button label="Focus" onPress={() => focusPerson('Sam')} />;
  return <FocusSheet personId={focus.personId} onHeightChange={jest.fn()} />;
}

async function renderFocusedSam(data: Partial<Snapshot>) {
  await renderWithProviders(<FocusSheetHost />, { data });
  fireEvent.press(screen.getByText('Focus'));
  await screen.findByText(/^(Wants pricing|Nothing yet)/);
}

afterEach(() => jest.restoreAllMocks());

describe('FocusSheet', () => {
  it('never shows the previous person’s excerpt after the focus moves', async () => {
    await renderFocusedSam(PAIR);

    fireEvent.press(screen.getByText('See all'));
    fireEvent.press(screen.getByText('Eli'));

    expect(screen.queryByText('Wants pricing.')).toBeNull();
    expect(await screen.findByText('Open the entry')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 500 connections', async () => {
    const ids = Array.from({ length: 500 }, (_, index) => `Client ${index}`);
    await renderFocusedSam({
      people: ['Sam', ...ids].map((id) => buildPerson({ id })),
      connections: ids.map((id) => buildConnection(['Sam', id])),
    });

    fireEvent.press(screen.getByText('See all'));

    expect(screen.getAllByText(/^Client \d+$/).length).toBeLessThan(50);
  });

  it('closes on the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderFocusedSam(PAIR);

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(screen.queryByRole('heading', { name: 'Sam' })).toBeNull();
  });
});
