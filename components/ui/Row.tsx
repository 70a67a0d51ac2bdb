import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type RowProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
  title: string;
  subtitle?: ReactNode;
  /** Truncates `title` and `subtitle`; by default both wrap. */
  numberOfLines?: number;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): unknown;
  isDisabled?: boolean;
};

/** Above this, a `value` beside the title would leave too little width for its words. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.3;

export function Row({
  title,
  subtitle,
  numberOfLines,
  icon,
  leading,
  value,
  trailing,
  onPress,
  ...touchableProps
}: RowProps): ReactNode {
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={colors.accent} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
        {value !== undefined && !isValueInline && <AppText variant="caption">{value}</AppText>}
      </View>
      {value !== undefined && isValueInline && (
        <AppText variant="caption" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
      {trailing === undefined && (
        <Icon name="chevron-forward" size={18} color={colors.textTertiary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
});
