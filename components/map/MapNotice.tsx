import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';

type Props = {
  message: string;
  /** The buttons after the message. */
  children: ReactNode;
};

export function MapNotice({ message, children }: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentDivider,
    backgroundColor: colors.surfaceAccent,
  },
  message: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
