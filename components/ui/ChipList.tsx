import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

export function ChipList({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.list, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
