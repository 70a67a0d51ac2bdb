import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DeviceValueDefinition } from '../../domain/deviceValues';
import type { MapModel, MapNode } from '../../domain/map/mapModel';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { playSelectionHaptic } from './haptics';

export const CONNECTION_HINT_DISMISSED: DeviceValueDefinition<boolean> = {
  key: 'isConnectionHintDismissed',
  defaultValue: false,
};

type Selection = { personId: string; isConnectionSource: boolean };

type PersonSelection = {
  selectedId: string | null;
  /** The long-pressed person, while the map waits for a tap on a second one. */
  connectionSource: MapNode | undefined;
  handlePersonPress(personId: string): void;
  handlePersonLongPress(personId: string): void;
  clearSelection(): void;
};

/** A tap opens a person. A long-press and then a tap on someone else opens Add connection. */
export function usePersonSelection(model: MapModel): PersonSelection {
  const navigation = useNavigation();
  const [, setIsHintDismissed] = useDeviceValue(CONNECTION_HINT_DISMISSED);
  const [selection, setSelection] = useState<Selection | null>(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  // The dot stays selected while the next screen slides in, and is released on the way back.
  useFocusEffect(clearSelection);

  const connectionSource = selection?.isConnectionSource
    ? model.nodes.find((node) => node.id === selection.personId)
    : undefined;

  function handlePersonPress(personId: string): void {
    if (!navigation.isFocused()) return;
    if (personId === connectionSource?.id) {
      clearSelection();
      return;
    }
    playSelectionHaptic();
    setSelection({ personId, isConnectionSource: false });
    if (connectionSource) {
      setIsHintDismissed(true);
      const params = { sourceId: connectionSource.id, targetId: personId };
      router.navigate({ pathname: '/connection/new', params });
    } else {
      router.navigate({ pathname: '/person/[id]', params: { id: personId } });
    }
  }

  function handlePersonLongPress(personId: string): void {
    playSelectionHaptic();
    setSelection({ personId, isConnectionSource: true });
  }

  const selectedId = selection?.personId ?? null;
  return { selectedId, connectionSource, handlePersonPress, handlePersonLongPress, clearSelection };
}
