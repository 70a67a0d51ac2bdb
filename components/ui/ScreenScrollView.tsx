import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';

type Props = { children: ReactNode };

/** The space kept between the caret and the keyboard: a `FormFooter` and an error message. */
const KEYBOARD_CLEARANCE = 140;

/** The padded, scrolling body of a screen. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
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
