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
  const isSubmittedRef = useRef(false);

  async function submitValue(value: Value): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    // After `onSubmit`, this would blur an input that `onSubmit` has focused.
    Keyboard.dismiss();
    try {
      const result = onSubmit(value);
      // A synchronous `onSubmit` is batched with `onClose`, so the open list does not render again.
      if (result instanceof Promise) await result;
      onClose();
    } catch (error) {
      setWriteError(error);
      isSubmittedRef.current = false;
    }
  }

  return { submitValue, writeError };
}
