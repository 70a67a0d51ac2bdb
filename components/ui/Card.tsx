import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { pickStyles } from './pickStyles';

type Props = ViewProps & { isAccented?: boolean };

export function Card({ isAccented, style, ...viewProps }: Props): ReactNode {
  return (
    <View style={[pickStyles(styles, 'card', { accented: isAccented }), style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  accented: { borderColor: colors.accentDivider, backgroundColor: colors.surfaceAccent },
});
