import type { ReactNode } from 'react';

import { formatCount } from '../../../domain/formatting';
import type { PersonSummary } from '../../../domain/types';
import { useAppSelector } from '../../../store/hooks';
import { selectConnections } from '../../../store/selectors';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

type Props = { person: PersonSummary; onConfirm(): Promise<void>; onCancel(): void };

function describeDeletion(connectionCount: number): string {
  const deletedData =
    connectionCount === 0
      ? 'details and notes'
      : `details, notes and ${formatCount(connectionCount, 'connection')}`;
  return `Their ${deletedData} will be gone for good. In your journal, the note under their name goes, and the text of each entry stays.`;
}

export function DeletePersonDialog({ person, onConfirm, onCancel }: Props): ReactNode {
  const connections = useAppSelector(selectConnections).filter(
    ({ personAId, personBId }) => personAId === person.id || personBId === person.id,
  );
  return (
    <ConfirmDialog
      title={`Delete ${person.name}?`}
      message={describeDeletion(connections.length)}
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
