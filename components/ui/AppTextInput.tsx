import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../constants/theme';
import { textStyles } from './AppText';
import { pickStyles } from './pickStyles';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A borderless input in the app's type and colors. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accentBorder}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      // Autofill would hand the text to the phone's autofill service.
      autoComplete="off"
      importantForAutofill="no"
      style={[
        textStyles.input,
        pickStyles(styles, 'input', { multiline: inputProps.multiline }),
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { lineHeight: 24, textAlignVertical: 'top' },
});
