import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Autosaver } from '../../domain/journal/autosaver';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { TextButton } from '../ui/TextButton';
import { useSaveState } from './useSaveState';

type Props = { autosaver: Autosaver<unknown> };

const RETRY_DELAY_MS = 5000;

/** Shows a failed save and retries it until it succeeds. */
export function SaveFailureBanner({ autosaver }: Props): ReactNode {
  const state = useSaveState(autosaver);

  useEffect(() => {
    if (state.status !== 'failed') return undefined;
    const timer = setTimeout(autosaver.flushChanges, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, autosaver]);

  if (state.status !== 'failed') return null;
  return (
    <View style={styles.banner}>
      <View style={styles.message}>
        <InlineError message={describeWriteError(state.error)} />
      </View>
      <TextButton variant="captionStrong" label="Try again" onPress={autosaver.flushChanges} />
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
