import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeWriteError } from './describeWriteError';
import { InlineError } from './InlineError';
import { TextButton } from './TextButton';

type Props = { error: unknown; onRetry?(): unknown };

/** Shows a failed write between a screen's header and its scrolling body. */
export function WriteErrorBanner({ error, onRetry }: Props): ReactNode {
  return (
    <View style={styles.banner}>
      <View style={styles.message}>
        <InlineError message={describeWriteError(error)} />
      </View>
      {onRetry && <TextButton variant="captionStrong" label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.dangerSurface,
  },
  message: { flex: 1 },
});
