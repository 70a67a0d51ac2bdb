import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SIZE_LIMIT_LABEL } from './describeRefusal';
import { MessageDialog } from './MessageDialog';
import type { ExportFlow } from './useExportFlow';

type Props = { flow: ExportFlow };

export function ExportDialogs({ flow }: Props): ReactNode {
  const { state } = flow;
  switch (state.step) {
    case 'oversized':
      return (
        <MessageDialog
          title="This backup is too large to restore"
          message={`Kithmap restores files of up to ${SIZE_LIMIT_LABEL}. You can keep this one as a readable copy. To move to a new phone, shorten your longest notes and entries first.`}
          actionLabel="Export anyway"
          onAction={() => flow.acceptOversizedFile(state.file)}
          onClose={flow.cancelExport}
        />
      );
    case 'choosingDestination':
      return (
        <Sheet title="Export backup" onClose={flow.cancelExport}>
          <AppText color={colors.textSecondary}>
            Anyone who has the file can read it, so keep it somewhere private.
          </AppText>
          <RowGroup>
            <Row
              icon="folder-outline"
              title="Save to a folder"
              subtitle="Phone or memory card"
              onPress={() => flow.saveFileToDirectory(state.file)}
            />
            <Row
              icon="share-social-outline"
              title="Send with another app"
              subtitle="To another device"
              onPress={() => flow.shareFile(state.file)}
            />
          </RowGroup>
        </Sheet>
      );
    case 'confirming':
      return (
        <MessageDialog
          title="Did you save it?"
          message="Kithmap can’t tell whether the backup was saved. Anyone who has the file can read it, so keep it somewhere private and off this phone."
          actionLabel="Yes, I saved it"
          closeLabel="Not yet"
          onAction={flow.confirmExport}
          onClose={flow.cancelExport}
        />
      );
    case 'failed':
      return (
        <MessageDialog
          title="Your backup couldn’t be exported"
          message="Nothing was changed. Check that your phone has free space, then try again."
          actionLabel="Try again"
          onAction={flow.startExport}
          onClose={flow.cancelExport}
        />
      );
    default:
      return null;
  }
}
