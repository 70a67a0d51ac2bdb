import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import type { DateTimePickerProps, DateTimePickerService } from '../dateTimePicker';

function InlinePicker({ mode, value, maximumDate, onChange }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/** The library's Android component resets the open dialog whenever a callback prop changes. */
function DialogPicker({ onChange, ...dialogOptions }: DateTimePickerProps): ReactNode {
  const { mode } = dialogOptions;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...dialogOptions,
      onValueChange: (_event, date) => onChange(date),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export const dateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { isModal: true, Picker: DialogPicker }
    : { isModal: false, Picker: InlinePicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
