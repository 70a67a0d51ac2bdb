import type { ReactNode } from 'react';

import { RestoreTargetButton } from './RestoreTargetButton';
import { useOpenDatabaseTarget } from './useOpenDatabaseTarget';

/** The "Restore a backup" text button, with the dialogs of the whole flow. */
export function RestoreBackupButton(): ReactNode {
  const target = useOpenDatabaseTarget();
  return <RestoreTargetButton target={target} />;
}
