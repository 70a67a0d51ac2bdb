import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): unknown;
  /** Replaces `label` for screen readers, where `label` needs its context to make sense. */
  accessibilityLabel?: string;
  variant?: 'body' | 'captionStrong';
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  accessibilityLabel = label,
  variant = 'body',
  color = colors.accent,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} style={[styles.button, style]} {...touchableProps}>
      <AppText variant={variant} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
