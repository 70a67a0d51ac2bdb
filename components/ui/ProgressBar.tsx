import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';

/** `progress` runs from 0 to 1. */
type Props = { label: string; progress: number };

export function ProgressBar({ label, progress }: Props): ReactNode {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
