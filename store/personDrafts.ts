import type { DeviceValueDefinition } from '../domain/deviceValues';
import {
  getPersonDraftKey,
  removeDeletedCategories,
  type PersonDraft,
} from '../domain/people/personDraft';
import { saveDeviceValue, selectDeviceValue } from './deviceValues';
import type { AppThunk, RootState } from './rootReducer';
import { selectGroupsById, selectTagsById } from './selectors';

function defineDraftValue(personId: string | null): DeviceValueDefinition<PersonDraft | null> {
  return { key: getPersonDraftKey(personId), defaultValue: null };
}

export function selectHasPersonDraft(state: RootState, personId: string | null): boolean {
  return selectDeviceValue(state, defineDraftValue(personId)) !== null;
}

/** Not memoized: a form reads its draft once, when it opens. */
export function selectPersonDraft(state: RootState, personId: string | null): PersonDraft | null {
  const draft = selectDeviceValue(state, defineDraftValue(personId));
  return draft && removeDeletedCategories(draft, selectGroupsById(state), selectTagsById(state));
}

/** A null `draft` deletes the stored one. */
export function savePersonDraft(personId: string | null, draft: PersonDraft | null): AppThunk {
  return (dispatch, getState) => {
    if (draft === null && !selectHasPersonDraft(getState(), personId)) return;
    dispatch(saveDeviceValue(defineDraftValue(personId), draft));
  };
}
