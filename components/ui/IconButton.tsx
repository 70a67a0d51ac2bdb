import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof ICON_COLORS;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const ICON_COLORS = {
  plain: colors.textSecondary,
  raised: colors.textPrimary,
  primary: colors.onAccent,
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[pickStyles(styles, 'button', variant), style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  raised: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
});
