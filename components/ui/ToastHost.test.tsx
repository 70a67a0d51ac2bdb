import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderApp';
import { Button } from './Button';
import type { ToastAction } from './Toast';
import { useToast } from './ToastHost';

function ToastButton({ message, action }: { message: string; action?: ToastAction }) {
  const { showToast } = useToast();
  return <Button label={`Show ${message}`} onPress={() => showToast(message, action)} />;
}

it('replaces the current toast with the next one', async () => {
  await renderWithProviders(
    <>
      <ToastButton message="First" />
      <ToastButton message="Second" />
    </>,
  );
  await pressButton('Show First');

  await pressButton('Show Second');

  expect(screen.getByText(/^(First|Second)$/)).toHaveTextContent('Second');
});

it('hides a toast after its duration', async () => {
  await renderWithProviders(<ToastButton message="Saved" />);
  await pressButton('Show Saved');
  const toast = screen.getByText('Saved');

  await act(() => jest.advanceTimersByTimeAsync(3500));

  expect(toast).not.toBeOnTheScreen();
});

it('hides a toast when its action runs', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  await renderWithProviders(<ToastButton message="Moved" action={action} />);
  await pressButton('Show Moved');

  await pressButton('Undo');

  expect(action.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Moved')).toBeNull();
});
