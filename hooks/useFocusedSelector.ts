import type { Store } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../store/rootReducer';
import { useScreenFocusStore, type ScreenFocusStore } from './useScreenFocusStore';

type Selector<Value> = (state: RootState) => Value;

type FocusedStore<Value> = {
  subscribe(onChange: () => void): () => void;
  selectValue(selector: Selector<Value>): Value;
};

function createFocusedStore<Value>(
  store: Store<RootState>,
  focusStore: ScreenFocusStore,
): FocusedStore<Value> {
  let lastResult: { value: Value } | null = null;

  return {
    subscribe(onChange) {
      const unsubscribeFromState = store.subscribe(onChange);
      const unsubscribeFromFocus = focusStore.subscribe(onChange);
      return () => {
        unsubscribeFromState();
        unsubscribeFromFocus();
      };
    },
    selectValue(selector) {
      if (lastResult === null || focusStore.isFocused()) {
        lastResult = { value: selector(store.getState()) };
      }
      return lastResult.value;
    },
  };
}

/**
 * Like `useAppSelector`, but while the screen is hidden it keeps its last value and does not run
 * `selector`. Hidden screens stay mounted and would otherwise recompute after every write. A change
 * of focus re-renders the caller only if the value has changed.
 */
export function useFocusedSelector<Value>(selector: Selector<Value>): Value {
  const store = useStore<RootState>();
  const focusStore = useScreenFocusStore();
  const { subscribe, selectValue } = useMemo(
    () => createFocusedStore<Value>(store, focusStore),
    [store, focusStore],
  );
  return useSyncExternalStore(subscribe, () => selectValue(selector));
}
