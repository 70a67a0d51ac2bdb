import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { useDismissCoveringScreens } from '../../hooks/useDismissCoveringScreens';
import { ConfirmDialog } from './ConfirmDialog';

type Props = { hasChanges: boolean; onDiscard?(): void };

/**
 * Asks before a screen with unsaved changes is left. It also intercepts navigation after a save, so
 * navigate from an effect, once `hasChanges` has rendered as false.
 */
export function UnsavedChangesGuard({ hasChanges, onDiscard }: Props): ReactNode {
  const navigation = useNavigation();
  const dismissCoveringScreens = useDismissCoveringScreens();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    dismissCoveringScreens();
    setBlockedAction(data.action);
  });
  if (blockedAction === null) return null;

  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
