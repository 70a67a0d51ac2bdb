import { useState, type ReactNode } from 'react';

import { toConnectionInput } from '../../domain/connections/connectionInput';
import { useUpdateConnectionMutation } from '../../store/connectionApi';
import { useAppSelector } from '../../store/hooks';
import { selectConnections } from '../../store/selectors';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { ConnectionForm } from './ConnectionForm';

type Props = { connectionId: string };

export function EditConnectionScreen({ connectionId }: Props): ReactNode {
  const connections = useAppSelector(selectConnections);
  const [updateConnection] = useUpdateConnectionMutation();
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [connection] = useState(() => connections.find(({ id }) => id === connectionId));

  if (connection === undefined) {
    return <NotFoundScreen title="Connection not found" message="It may have been removed." />;
  }

  const storedInput = toConnectionInput(connection);
  return (
    <ConnectionForm
      connectionId={connectionId}
      initialValues={connection.label ? storedInput : { ...storedInput, direction: null }}
      onSave={(input) => updateConnection({ ...input, id: connectionId }).unwrap()}
    />
  );
}
