import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { hasUnsavedChanges, type Autosaver } from '../../domain/journal/autosaver';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useSaveState } from './useSaveState';

type Props = { autosaver: Autosaver<unknown> };

const LABELS = { unchanged: 'Saved', saved: 'Saved', pending: 'Saving…', failed: 'Not saved' };

export function SaveIndicator({ autosaver }: Props): ReactNode {
  const state = useSaveState(autosaver);
  const color = state.status === 'failed' ? colors.dangerText : colors.textTertiary;
  return (
    <View style={styles.indicator}>
      {!hasUnsavedChanges(state) && <Icon name="checkmark" size={14} color={color} />}
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {LABELS[state.status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.ms,
  },
});
