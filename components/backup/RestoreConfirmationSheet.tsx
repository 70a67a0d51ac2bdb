import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { countSnapshotRows } from '../../domain/backup/rowCounts';
import { toLocalDate } from '../../domain/dates';
import { formatLongDate } from '../../domain/formatting';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { Sheet } from '../ui/Sheet';
import { ExportButton } from './ExportButton';
import { RowCountTable } from './RowCountTable';
import type { PendingRestore } from './useRestoreFlow';

type Props = PendingRestore & { writeError: unknown; onConfirm(): unknown; onCancel(): void };

export function RestoreConfirmationSheet({
  backup,
  currentCounts,
  writeError,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const backupDate = formatLongDate(toLocalDate(new Date(backup.exportedAt)));
  const hasCurrentData = Object.values<number>(currentCounts ?? {}).some((count) => count > 0);
  const consequence = currentCounts
    ? 'It replaces everything on this phone.'
    : 'It replaces your damaged map, whose file is kept on this phone.';

  return (
    <Sheet
      title="Replace all data?"
      maxHeightRatio={0.92}
      onClose={onCancel}
      actions={
        <>
          <InlineError message={describeWriteError(writeError)} />
          {hasCurrentData && <ExportButton label="Export current data first" />}
          <Button variant="danger" label="Replace all data" onPress={onConfirm} />
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <AppText color={colors.textSecondary}>
        This backup was made on {backupDate}. {consequence}
      </AppText>
      <RowCountTable
        currentCounts={currentCounts}
        backupCounts={countSnapshotRows(backup.snapshot)}
      />
    </Sheet>
  );
}
