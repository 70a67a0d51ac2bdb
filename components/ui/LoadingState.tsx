import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, durations, spacing } from '../../constants/theme';

/** The spinner appears after a delay, so a fast query does not make it flash. */
export function LoadingState(): ReactNode {
  return (
    <Animated.View entering={FadeIn.delay(durations.normal)} style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
