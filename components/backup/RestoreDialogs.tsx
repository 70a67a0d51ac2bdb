import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { describeRefusal } from './describeRefusal';
import { MessageDialog } from './MessageDialog';
import { RestoreConfirmationSheet } from './RestoreConfirmationSheet';
import type { RestoreFlow } from './useRestoreFlow';

type Props = { flow: RestoreFlow };

export function RestoreDialogs({ flow }: Props): ReactNode {
  const { state } = flow;
  switch (state.step) {
    case 'refused': {
      const { title, message } = describeRefusal(state.error);
      return (
        <MessageDialog
          title={title}
          message={`${message} Nothing on this phone was changed.`}
          actionLabel="Choose another file"
          onAction={flow.startRestore}
          onClose={flow.cancelRestore}
        />
      );
    }
    case 'confirming':
      return (
        <RestoreConfirmationSheet
          {...state.pendingRestore}
          writeError={state.writeError}
          onConfirm={() => flow.confirmRestore(state.pendingRestore)}
          onCancel={flow.cancelRestore}
        />
      );
    case 'restoring':
      return (
        <Dialog
          title="Restoring your backup"
          // The transaction cannot be cancelled.
          onClose={() => undefined}
          actions={<ProgressBar label="Restore progress" progress={state.progress} />}
        >
          <AppText color={colors.textSecondary}>Keep Kithmap open until it’s done.</AppText>
        </Dialog>
      );
    default:
      return null;
  }
}
