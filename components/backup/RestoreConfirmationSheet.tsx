import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { countSnapshotRows, hasRows, type RowCounts } from '../../domain/backup/rowCounts';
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
  const hasCurrentData = currentCounts !== undefined && hasRows(currentCounts);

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
        This backup was made on {backupDate}. {describeConsequence(currentCounts)}
      </AppText>
      <RowCountTable
        currentCounts={currentCounts}
        backupCounts={countSnapshotRows(backup.snapshot)}
      />
    </Sheet>
  );
}

function describeConsequence(currentCounts?: RowCounts): string {
  if (!currentCounts) return 'It replaces your damaged map, whose file is kept on this phone.';
  if (hasRows(currentCounts)) return 'It replaces everything on this phone.';
  return 'It replaces your empty map. The app lock isn’t part of a backup, so check it in Settings.';
}
