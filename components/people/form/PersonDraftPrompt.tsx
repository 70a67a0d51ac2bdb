import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { selectHasPersonDraft } from '../../../store/personDrafts';
import type { RootState } from '../../../store/rootReducer';
import { selectPeople } from '../../../store/selectors';
import { useToast } from '../../ui/ToastHost';

function findDraftPrompt(state: RootState): { message: string; formPath: string } | null {
  if (selectHasPersonDraft(state, null)) {
    return { message: 'You were adding someone new.', formPath: '/person/new' };
  }
  const person = selectPeople(state).find(({ id }) => selectHasPersonDraft(state, id));
  if (person === undefined) return null;
  return { message: `You were editing ${person.name}.`, formPath: `/person/${person.id}/edit` };
}

/** At launch, offers to reopen a form that had unsaved changes when the app was terminated. */
export function PersonDraftPrompt(): null {
  const store = useStore<RootState>();
  const pathname = usePathname();
  const { showToast } = useToast();

  const handleLaunch = useEffectEvent(() => {
    const prompt = findDraftPrompt(store.getState());
    if (prompt === null || prompt.formPath === pathname) return;
    showToast(prompt.message, {
      label: 'Continue',
      onPress: () => router.navigate(prompt.formPath),
    });
  });
  useEffect(() => handleLaunch(), []);

  return null;
}
