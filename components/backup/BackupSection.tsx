import type { ReactNode } from 'react';

import { EXPORT_STATUS } from '../../domain/backup/exportStatus';
import { countDaysSinceTimestamp } from '../../domain/dates';
import { formatDaysAgo } from '../../domain/formatting';
import type { LocalDate, Timestamp } from '../../domain/types';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ExportDialogs } from './ExportDialogs';
import { RestoreDialogs } from './RestoreDialogs';
import { useExportFlow } from './useExportFlow';
import { useIsExportOverdue } from './useIsExportOverdue';
import { useOpenDatabaseTarget } from './useOpenDatabaseTarget';
import { useRestoreFlow } from './useRestoreFlow';

export function BackupSection(): ReactNode {
  const today = useToday();
  const [{ lastExportedAt }] = useDeviceValue(EXPORT_STATUS);
  const isExportOverdue = useIsExportOverdue();
  const exportFlow = useExportFlow();
  const restoreFlow = useRestoreFlow(useOpenDatabaseTarget());
  const isPreparing = exportFlow.state.step === 'preparing';
  const isValidating = restoreFlow.state.step === 'validating';

  return (
    <Section title="Backup">
      {isExportOverdue && (
        <Notice
          icon="time-outline"
          title="Time for a backup"
          message="A month or more of your changes exists only on this phone."
        />
      )}
      <RowGroup>
        <Row
          icon="share-outline"
          title="Export backup"
          subtitle={isPreparing ? 'Preparing the file…' : describeLastExport(lastExportedAt, today)}
          isDisabled={isValidating}
          onPress={exportFlow.startExport}
        />
        <Row
          icon="refresh-outline"
          title="Restore backup"
          value={isValidating ? 'Checking…' : undefined}
          isDisabled={isPreparing}
          onPress={restoreFlow.startRestore}
        />
      </RowGroup>
      <AppText variant="caption">
        Kithmap is left out of your phone’s own backups. An export is the only way to move your map
        to a new phone, or to get it back if you lose this one.
      </AppText>
      <ExportDialogs flow={exportFlow} />
      <RestoreDialogs flow={restoreFlow} />
    </Section>
  );
}

function describeLastExport(lastExportedAt: Timestamp | null, today: LocalDate): string {
  if (lastExportedAt === null) return 'Not exported yet';
  return `Last exported ${formatDaysAgo(countDaysSinceTimestamp(lastExportedAt, today))}`;
}
