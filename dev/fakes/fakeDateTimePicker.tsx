import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { TextField } from '../../components/ui/TextField';
import { toLocalDate } from '../../domain/dates';
import type { DateTimePickerProps, DateTimePickerService } from '../../services/dateTimePicker';

function TextPicker({ mode, value, maximumDate, onChange }: DateTimePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';

  function handleChangeText(text: string): void {
    const date = parseISO(mode === 'date' ? text : `${toLocalDate(value)}T${text}`);
    if (isValid(date)) onChange(min([date, maximumDate ?? date]));
  }

  return (
    <TextField
      label={mode === 'date' ? 'Date' : 'Time'}
      hint={pattern.toUpperCase()}
      defaultValue={lightFormat(value, pattern)}
      onChangeText={handleChangeText}
    />
  );
}

/** A text field stands in for the native picker, which renders nothing off a phone. */
export const fakeDateTimePicker: DateTimePickerService = { isModal: false, Picker: TextPicker };
