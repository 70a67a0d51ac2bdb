import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { TextField } from './TextField';

type Props = Pick<AppTextInputProps, 'ref' | 'placeholder' | 'autoFocus'> & {
  /** "boxed" shows `label` above a bordered field; "borderless" only speaks it. */
  variant: 'boxed' | 'borderless';
  label: string;
  /** Read once. Change the editor's `key` to replace its text. */
  initialText: string;
  minHeight?: number;
  /** Called on every keystroke with the whole text, so keep that text out of React state. */
  onChangeText(text: string): void;
};

const DEFAULT_MIN_HEIGHT = 128;

/** At this fraction of the app's height, the editor fits between a header and the keyboard. */
const MAX_HEIGHT_RATIO = 0.4;

/** An uncontrolled input for text of any length. It grows up to a limit, then scrolls. */
export function LongTextEditor({
  variant,
  label,
  initialText,
  minHeight = DEFAULT_MIN_HEIGHT,
  onChangeText,
  ...inputProps
}: Props): ReactNode {
  // A changed `defaultValue` sends the whole text to the native view, so typing leaves it as it is.
  const [defaultValue, setDefaultValue] = useState(initialText);
  const textRef = useRef(initialText);
  const { fontScale } = useWindowDimensions();
  const maxHeight = Math.max(minHeight, useSafeAreaFrame().height * MAX_HEIGHT_RATIO);
  const heightLimits = { minHeight, maxHeight };

  // The native view reverts to `defaultValue` when the system text size changes.
  useEffect(() => setDefaultValue(textRef.current), [fontScale]);

  function handleChangeText(text: string): void {
    textRef.current = text;
    onChangeText(text);
  }

  const editorProps: AppTextInputProps = {
    ...inputProps,
    multiline: true,
    defaultValue,
    onChangeText: handleChangeText,
  };

  if (variant === 'boxed') return <TextField label={label} style={heightLimits} {...editorProps} />;
  return (
    <AppTextInput aria-label={label} style={[styles.borderless, heightLimits]} {...editorProps} />
  );
}

const styles = StyleSheet.create({
  borderless: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
