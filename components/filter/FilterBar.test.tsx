import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderApp';
import { FilterBar } from './FilterBar';

const data = { groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }] };

it('reports a sheet height of 0 when it unmounts with the sheet open', async () => {
  const handleSheetHeightChange = jest.fn();
  await renderWithProviders(<FilterBar onSheetHeightChange={handleSheetHeightChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Filter' }));

  screen.unmount();

  expect(handleSheetHeightChange).toHaveBeenLastCalledWith(0);
});

it('deselects its chips on "Clear"', async () => {
  await renderWithProviders(<FilterBar onSheetHeightChange={jest.fn()} />, { data });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Work' }));
  await userEvent.press(screen.getByRole('button', { name: 'Filter, 1 selected' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Clear' }));

  expect(screen.getByRole('checkbox', { name: 'Work, 0 people' })).not.toBeChecked();
});
