import { useState } from 'react';
import { useStore } from 'react-redux';

import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import { useIsScreenFocused } from './useIsScreenFocused';

const SUSPENDED = Symbol('suspended');

/**
 * Like `useAppSelector`, but while the screen is hidden it keeps its last value and does not run
 * `selector`. Hidden screens stay mounted and would otherwise recompute after every write.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const isFocused = useIsScreenFocused();
  const value = useAppSelector((state) => (isFocused ? selector(state) : SUSPENDED));
  const [lastValue, setLastValue] = useState(() => selector(store.getState()));

  if (value === SUSPENDED) return lastValue;
  if (value !== lastValue) setLastValue(value);
  return value;
}
