import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';

type Props = {
  /** The controls at the bottom edge. */
  children: ReactNode;
};

export function LockScreen({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View role="dialog" aria-modal aria-label="Kithmap is locked" style={StyleSheet.absoluteFill}>
      <Screen>
        <View style={styles.wordmark}>
          <Wordmark logoSize={172} tagline="The people you know, for your eyes only." />
        </View>
        <View style={[styles.controls, { bottom: insets.bottom + spacing.ms }]}>{children}</View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 2 * spacing.xxl,
  },
  controls: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.md },
});
