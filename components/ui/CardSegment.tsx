import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { Divider } from './Divider';
import { pickStyles } from './pickStyles';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Consecutive segments look like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactNode {
  return (
    <View style={pickStyles(styles, 'segment', { first: isFirst, last: isLast })}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
