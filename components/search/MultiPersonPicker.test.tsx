import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { DiskFullError } from '../../db/errors';
import { buildPerson } from '../../test/builders';
import { renderWithProviders } from '../../test/renderApp';
import { MultiPersonPicker } from './MultiPersonPicker';

async function renderPicker(props?: Partial<ComponentProps<typeof MultiPersonPicker>>) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const people = ['Eli', 'Sam Lee', 'Sam Rivera'].map((id) => buildPerson({ id }));
  await renderWithProviders(<MultiPersonPicker title="Choose" {...handlers} {...props} />, {
    data: { people },
  });
  await screen.findByText('Eli');
  return handlers;
}

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

describe('MultiPersonPicker', () => {
  it('confirms initialIds with the toggled people applied', async () => {
    const { onConfirm, onClose } = await renderPicker({ initialIds: ['Eli', 'Sam Lee'] });

    await pressText('Eli');
    await pressText('Sam Rivera');
    await pressText('Done · 2');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onConfirm).toHaveBeenCalledWith(['Sam Lee', 'Sam Rivera']);
  });

  it('selects all results of a query', async () => {
    const { onConfirm } = await renderPicker({ canSelectAll: true });

    fireEvent.changeText(screen.getByRole('searchbox'), 'sam');
    await pressText('Select all results');
    await pressText('Done · 2');

    expect(onConfirm).toHaveBeenCalledWith(['Sam Lee', 'Sam Rivera']);
  });

  it('adds a created person to the selection', async () => {
    await renderPicker({ canCreate: true });

    fireEvent.changeText(screen.getByRole('searchbox'), 'Nina');
    await pressText('Add “Nina”');

    expect(await screen.findByRole('checkbox', { name: /Nina/ })).toBeChecked();
  });

  it('disables "Done" while a typed name is the only input', async () => {
    await renderPicker({ canCreate: true });

    fireEvent.changeText(screen.getByRole('searchbox'), 'Nina');

    expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('keeps the selection if onConfirm rejects', async () => {
    await renderPicker({ onConfirm: () => Promise.reject(new DiskFullError()) });

    await pressText('Eli');
    await pressText('Done · 1');

    expect(await screen.findByRole('alert')).toHaveTextContent(/out of space/);
    expect(screen.getByRole('checkbox', { name: /Eli/ })).toBeChecked();
  });

  it('asks before discarding a changed selection', async () => {
    const { onClose } = await renderPicker();

    await pressText('Eli');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your selection?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes without asking if the selection is unchanged', async () => {
    const { onClose } = await renderPicker({ initialIds: ['Eli'] });

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalled();
  });
});
