import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { AppText } from './AppText';
import { ColorSwatch } from './ColorSwatch';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Follows `label` and is never truncated. */
  count?: number;
  accessibilityLabel?: string;
  /** Without it, the chip is a compact, static badge. */
  onPress?(): unknown;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDashed?: boolean;
  swatchColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
};

export function Chip({
  label,
  count,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  isDashed,
  swatchColor,
  icon,
  trailingIcon,
}: Props): ReactNode {
  const color = isSelected ? colors.accent : colors.textPrimary;
  const modifiers = { selected: isSelected, dashed: isDashed, compact: !onPress };
  const content = (
    <View style={pickStyles(styles, 'chip', modifiers)}>
      {swatchColor !== undefined && <ColorSwatch color={swatchColor} />}
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={isSelected ? colors.accent : colors.textTertiary}>
          {formatInteger(count)}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />}
    </View>
  );
  if (!onPress) return content;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {content}
    </Touchable>
  );
}

const MAX_CHIP_WIDTH = 250;

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    marginVertical: 3,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  dashed: { borderStyle: 'dashed' },
  compact: { minHeight: 28, paddingHorizontal: 11 },
  label: { flexShrink: 1 },
});
