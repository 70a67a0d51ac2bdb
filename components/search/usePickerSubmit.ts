import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

type PickerSubmit<Value> = { submitValue(value: Value): Promise<void>; writeError: unknown };

/** Calls `onClose` once `onSubmit` has resolved; a rejection becomes `writeError` instead. */
export function usePickerSubmit<Value>(
  onSubmit: (value: Value) => unknown,
  onClose: () => void,
): PickerSubmit<Value> {
  const [writeError, setWriteError] = useState<unknown>(null);
  // `Touchable` guards one control; this also ignores a second row pressed in the meantime.
  const isPendingRef = useRef(false);

  async function submitValue(value: Value): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    // After `onSubmit`, this would blur an input that `onSubmit` has focused.
    Keyboard.dismiss();
    try {
      await onSubmit(value);
      onClose();
    } catch (error) {
      setWriteError(error);
    }
    isPendingRef.current = false;
  }

  return { submitValue, writeError };
}
