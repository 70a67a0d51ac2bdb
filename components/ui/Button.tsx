import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.accent,
  danger: colors.onDanger,
  plain: colors.accent,
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isFlexible,
  style,
}: Props): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[pickStyles(styles, 'button', variant, { flexible: isFlexible }), style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant="button" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderColor: colors.accentBorder },
  danger: { backgroundColor: colors.dangerFill },
  plain: { minHeight: sizes.touchTarget },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
