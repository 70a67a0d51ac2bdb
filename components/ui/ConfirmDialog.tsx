import { useState, type ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { describeWriteError } from './describeWriteError';
import { Dialog } from './Dialog';
import { InlineError } from './InlineError';

type Props = {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If it rejects, the dialog shows the error. */
  onConfirm(): unknown;
  onCancel(): void;
};

/** Confirms an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const [writeError, setWriteError] = useState<unknown>(null);

  async function handleConfirm(): Promise<void> {
    try {
      await onConfirm();
    } catch (error) {
      setWriteError(error);
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <InlineError message={describeWriteError(writeError)} />
          <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Dialog>
  );
}
