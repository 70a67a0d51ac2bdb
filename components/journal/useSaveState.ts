import { useSyncExternalStore } from 'react';

import type { Autosaver, SaveState } from '../../domain/journal/autosaver';

export function useSaveState(autosaver: Autosaver<unknown>): SaveState {
  return useSyncExternalStore(autosaver.subscribe, autosaver.getState);
}
