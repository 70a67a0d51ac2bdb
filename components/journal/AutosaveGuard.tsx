import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { hasUnsavedChanges, type Autosaver } from '../../domain/journal/autosaver';
import { useDismissCoveringScreens } from '../../hooks/useDismissCoveringScreens';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { useSaveState } from './useSaveState';

type Props = { autosaver: Autosaver<unknown> };

/** Saves before the screen is left, and asks first if that save fails. */
export function AutosaveGuard({ autosaver }: Props): ReactNode {
  const navigation = useNavigation();
  const dismissCoveringScreens = useDismissCoveringScreens();
  const isFlushingRef = useRef(false);
  const state = useSaveState(autosaver);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges(state), async ({ data }) => {
    // A second tap on Back during the save would otherwise leave two screens.
    if (isFlushingRef.current) return;
    isFlushingRef.current = true;
    const isSaved = await autosaver.flushChanges();
    isFlushingRef.current = false;

    if (isSaved) {
      navigation.dispatch(data.action);
    } else {
      dismissCoveringScreens();
      setBlockedAction(data.action);
    }
  });

  if (blockedAction === null) return null;
  // A retry succeeded while the question was open.
  if (state.status === 'saved') setBlockedAction(null);

  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your latest changes to this entry couldn’t be saved. If you leave now, they are lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => {
        autosaver.discardChanges();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
