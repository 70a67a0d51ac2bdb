import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';

type Props = { ref?: Ref<KeyboardAwareScrollViewRef>; children: ReactNode };

/** The space kept between the caret and the keyboard: a `FormFooter` and an error message. */
const KEYBOARD_CLEARANCE = 140;

/** The padded, scrolling body of a screen. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ ref, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
