import { useState, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

type Props = Pick<DateTimePickerProps, 'mode' | 'maximumDate'> & {
  title: string;
  initialValue: Date;
  /** Called after `onClose`. */
  onConfirm(value: Date): void;
  onClose(): void;
};

/** Asks for a date or a time with the platform's picker. It is open while it is mounted. */
export function DateTimeSheet({
  title,
  initialValue,
  onConfirm,
  onClose,
  ...pickerProps
}: Props): ReactNode {
  const { isModal, Picker } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);

  function handleConfirm(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  const picker = (
    <Picker
      value={value}
      onChange={isModal ? handleConfirm : setValue}
      onDismiss={onClose}
      {...pickerProps}
    />
  );
  if (isModal) return picker;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button isFlexible variant="secondary" label="Cancel" onPress={onClose} />
          <Button isFlexible label="Done" onPress={() => handleConfirm(value)} />
        </ButtonRow>
      }
    >
      {picker}
    </Sheet>
  );
}
