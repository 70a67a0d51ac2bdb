import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  onDismiss(): void;
};

export type DateTimePickerService = {
  /**
   * True if `Picker` presents its own dialog and calls `onChange` once, on confirmation. False if
   * it draws in place and calls `onChange` on every adjustment.
   */
  isModal: boolean;
  Picker: ComponentType<DateTimePickerProps>;
};
