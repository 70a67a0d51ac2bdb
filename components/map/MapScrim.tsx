import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { BackgroundFade } from '../ui/BackgroundFade';

type Props = { edge: 'top' | 'bottom' };

const STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.68, opacity: 0.88 },
  { offset: 1, opacity: 0 },
];

/** Darkens the map toward one edge of the screen, behind the controls of its parent. */
export function MapScrim({ edge }: Props): ReactNode {
  return <BackgroundFade startEdge={edge} stops={STOPS} style={styles[edge]} />;
}

const styles = StyleSheet.create({
  top: { top: 0, bottom: -spacing.md },
  bottom: { top: spacing.xl, bottom: 0 },
});
