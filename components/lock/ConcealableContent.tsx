import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FocusEvent } from 'react-native';

import { pickStyles } from '../ui/pickStyles';
import { ToastHost } from '../ui/ToastHost';

type Props = {
  /** Hides `children` and their toasts from sight, touch and screen readers. */
  isConcealed: boolean;
  /** Closes the keyboard and keeps `children` from taking its focus. */
  isFocusBlocked: boolean;
  children: ReactNode;
};

export function ConcealableContent({ isConcealed, isFocusBlocked, children }: Props): ReactNode {
  useEffect(() => {
    if (isFocusBlocked) Keyboard.dismiss();
  }, [isFocusBlocked]);

  function handleFocus({ target }: FocusEvent): void {
    if (isFocusBlocked) target.blur();
  }

  return (
    <View
      aria-hidden={isConcealed}
      collapsable={false}
      onFocus={handleFocus}
      style={pickStyles(styles, 'content', { concealed: isConcealed })}
    >
      <ToastHost>{children}</ToastHost>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and the text of uncontrolled inputs with them.
  concealed: { opacity: 0, pointerEvents: 'none' },
});
