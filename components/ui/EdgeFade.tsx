import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { BackgroundFade } from './BackgroundFade';

const STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 1, opacity: 1 },
];

/** Fades out the content that scrolls under the top edge of its parent. */
export function EdgeFade(): ReactNode {
  return <BackgroundFade startEdge="top" stops={STOPS} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { top: -spacing.lg, height: spacing.lg },
});
