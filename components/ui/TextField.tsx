import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { InlineError } from './InlineError';
import { pickStyles } from './pickStyles';
import { Section } from './Section';

type Props = AppTextInputProps & { label: string; hint?: string; errorMessage?: string | null };

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const modifiers = { focused: isFocused, invalid: Boolean(errorMessage) };

  return (
    <Section title={label} hint={hint}>
      <AppTextInput
        aria-label={label}
        style={[pickStyles(fieldStyles, 'field', modifiers), style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      <InlineError message={errorMessage} />
    </Section>
  );
}

export const fieldStyles = StyleSheet.create({
  field: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.ms,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
});
