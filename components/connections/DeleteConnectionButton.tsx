import { useState, type ReactNode } from 'react';

import { useDeleteConnectionMutation } from '../../store/connectionApi';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

type Props = { connectionId: string; onDeleted(): void };

export function DeleteConnectionButton({ connectionId, onDeleted }: Props): ReactNode {
  const [deleteConnection] = useDeleteConnectionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Remove connection"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this connection?"
          message="The line and its label go. Both people stay on your map."
          confirmLabel="Remove"
          onConfirm={() => deleteConnection(connectionId).unwrap().then(onDeleted)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
