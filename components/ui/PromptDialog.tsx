import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { object, type Schema } from 'yup';

import type { AppTextInputProps } from './AppTextInput';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { describeWriteError } from './describeWriteError';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

type Props = Pick<AppTextInputProps, 'placeholder' | 'autoCapitalize' | 'inputMode'> & {
  title: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  schema: Schema<string>;
  /** Receives the trimmed text. The dialog closes if it resolves and shows the error if not. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
  /** Further controls, below the input. */
  children?: ReactNode;
};

/** Asks for one line of text. */
export function PromptDialog({
  title,
  submitLabel,
  initialText = '',
  schema,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: Props): ReactNode {
  const form = useFormik({
    initialValues: { text: initialText },
    validationSchema: object({ text: schema }),
    onSubmit: ({ text }, { setFieldError }) =>
      onSubmit(text.trim()).then(onClose, (error) =>
        setFieldError('text', describeWriteError(error) ?? undefined),
      ),
  });

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button isFlexible variant="secondary" label="Cancel" onPress={onClose} />
          <Button isFlexible label={submitLabel} onPress={form.submitForm} />
        </ButtonRow>
      }
    >
      <TextField
        autoFocus
        defaultValue={initialText}
        enterKeyHint="done"
        errorMessage={form.submitCount > 0 ? form.errors.text : null}
        onChangeText={form.handleChange('text')}
        onSubmitEditing={form.submitForm}
        {...fieldProps}
      />
      {children}
    </Dialog>
  );
}
