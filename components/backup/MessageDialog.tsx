import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type Props = {
  title: string;
  message: string;
  actionLabel: string;
  closeLabel?: string;
  onAction(): unknown;
  onClose(): void;
};

/** A message with one next step that destroys nothing. */
export function MessageDialog({
  title,
  message,
  actionLabel,
  closeLabel = 'Cancel',
  onAction,
  onClose,
}: Props): ReactNode {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={actionLabel} onPress={onAction} />
          <Button variant="secondary" label={closeLabel} onPress={onClose} />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Dialog>
  );
}
