import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { selectMapFocus, setMapFocus } from '../store/mapFocusSlice';
import { rootReducer } from '../store/rootReducer';
import { useFocusedSelector } from './useFocusedSelector';
import { useScreenFocusStore } from './useScreenFocusStore';

jest.mock('./useScreenFocusStore', () => ({ useScreenFocusStore: jest.fn() }));

const NEW_VALUE = { kind: 'person', personId: 'ada' } as const;

function renderSelector() {
  const store = configureStore({ reducer: rootReducer });
  const listeners = new Set<() => void>();
  let isScreenFocused = true;
  jest.mocked(useScreenFocusStore).mockReturnValue({
    isFocused: () => isScreenFocused,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  const useValue = jest.fn(function useSelectedValue() {
    return useFocusedSelector(selectMapFocus);
  });
  const { result } = renderHook(useValue, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <Provider store={store}>{children}</Provider>
    ),
  });

  return {
    result,
    getRenderCount: () => useValue.mock.calls.length,
    changeValue: () =>
      act(() => {
        store.dispatch(setMapFocus(NEW_VALUE));
      }),
    setScreenFocused(isFocused: boolean) {
      isScreenFocused = isFocused;
      act(() => listeners.forEach((listener) => listener()));
    },
  };
}

it('follows the store while the screen is focused', () => {
  const { result, changeValue } = renderSelector();

  changeValue();

  expect(result.current).toEqual(NEW_VALUE);
});

it('keeps its last value while the screen is hidden', () => {
  const { result, changeValue, setScreenFocused } = renderSelector();
  setScreenFocused(false);

  changeValue();

  expect(result.current).toBeNull();
});

it('returns the current value once the screen is focused again', () => {
  const { result, changeValue, setScreenFocused } = renderSelector();
  setScreenFocused(false);
  changeValue();

  setScreenFocused(true);

  expect(result.current).toEqual(NEW_VALUE);
});

it('does not re-render when only the focus of the screen changes', () => {
  const { getRenderCount, setScreenFocused } = renderSelector();

  setScreenFocused(false);
  setScreenFocused(true);

  expect(getRenderCount()).toBe(1);
});
