import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { FieldDef } from '../../domain/types';
import type { AppTextInputProps } from '../ui/AppTextInput';
import { TextField } from '../ui/TextField';
import { DateField } from './DateField';

type Props = Pick<AppTextInputProps, 'ref'> & {
  field: Pick<FieldDef, 'name' | 'type'>;
  /** In the form that `toFieldInputText` returns and `parseFieldValue` reads. */
  text: string;
  errorMessage?: string | null;
  onChangeText(text: string): void;
};

/** The decimal pad has no minus sign on either platform, and on iOS neither has "numeric". */
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function FieldValueInput({
  ref,
  field,
  text,
  errorMessage,
  onChangeText,
}: Props): ReactNode {
  const fieldProps = { label: field.name, value: text, errorMessage };
  switch (field.type) {
    case 'text':
      return <TextField ref={ref} onChangeText={onChangeText} {...fieldProps} />;
    case 'number':
      return (
        <TextField
          ref={ref}
          keyboardType={NUMBER_KEYBOARD_TYPE}
          autoCorrect={false}
          onChangeText={onChangeText}
          {...fieldProps}
        />
      );
    case 'date':
      return <DateField onChange={onChangeText} {...fieldProps} />;
  }
}
