import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

type Props = { children: ReactNode };

const MAX_PHONE_WIDTH = 500;

/** Centers the app at phone size in a wide window. */
export function PhoneFrame({ children }: Props): ReactNode {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={[styles.fill, isWide && styles.page]}>
      <View style={[styles.fill, isWide && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: '#26252D',
  },
  // The transform makes the frame the containing block of fixed elements, such as toasts.
  phone: { width: 390, maxHeight: 844, borderRadius: 28, transform: [{ translateX: 0 }] },
});
