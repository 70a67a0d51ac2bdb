import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button and waits for the promises that its handler starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
