import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';

import type { PersonDraft } from '../../../domain/people/personDraft';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useAppDispatch } from '../../../store/hooks';
import { savePersonDraft, selectPersonDraft } from '../../../store/personDrafts';
import type { RootState } from '../../../store/rootReducer';

type PersonDraftControls = {
  /** The draft that was stored when the form opened. */
  initialDraft: PersonDraft | null;
  scheduleWrite(draft: PersonDraft | null): void;
  deleteDraft(): void;
};

const WRITE_DEBOUNCE_MS = 500;
const WRITE_MAX_WAIT_MS = 2000;

/** Does not subscribe to the stored draft, so writing it re-renders nothing. */
export function usePersonDraft(personId: string | null): PersonDraftControls {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => selectPersonDraft(store.getState(), personId));
  const scheduleWrite = useDebouncedCallback(
    (draft: PersonDraft | null) => dispatch(savePersonDraft(personId, draft)),
    WRITE_DEBOUNCE_MS,
    { maxWait: WRITE_MAX_WAIT_MS },
  );

  useAppStateChange('background', scheduleWrite.flush);
  // The iOS app switcher can terminate an app that is only inactive.
  useAppStateChange('inactive', scheduleWrite.flush);
  useEffect(() => () => scheduleWrite.flush(), [scheduleWrite]);

  function deleteDraft(): void {
    scheduleWrite.cancel();
    dispatch(savePersonDraft(personId, null));
  }

  return { initialDraft, scheduleWrite, deleteDraft };
}
