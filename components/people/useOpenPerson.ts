import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { useScreenFocusStore } from '../../hooks/useScreenFocusStore';
import { prefetchEntryExcerpt } from '../../store/entryExcerptApi';
import { useAppDispatch } from '../../store/hooks';
import { prefetchPersonProfile } from '../../store/personApi';

/** Loads a person's first screenful before navigating, so that it appears in one render. */
export function useOpenPerson(): (personId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { isFocused } = useScreenFocusStore();

  return async (personId) => {
    Keyboard.dismiss();
    await Promise.all([
      dispatch(prefetchPersonProfile(personId)),
      dispatch(prefetchEntryExcerpt(personId)),
    ]);
    // Another press may have navigated during the reads.
    if (isFocused()) router.push(`/person/${personId}`);
  };
}
