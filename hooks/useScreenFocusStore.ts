import { NavigationContext } from 'expo-router/react-navigation';
import { use, useMemo } from 'react';

export type ScreenFocusStore = {
  subscribe(onChange: () => void): () => void;
  isFocused(): boolean;
};

/** Exposes the screen's focus as an external store. Outside a navigator it is always focused. */
export function useScreenFocusStore(): ScreenFocusStore {
  const navigation = use(NavigationContext);

  return useMemo(
    () => ({
      subscribe(onChange) {
        const removeFocusListener = navigation?.addListener('focus', onChange);
        const removeBlurListener = navigation?.addListener('blur', onChange);
        return () => {
          removeFocusListener?.();
          removeBlurListener?.();
        };
      },
      isFocused: () => navigation?.isFocused() ?? true,
    }),
    [navigation],
  );
}
