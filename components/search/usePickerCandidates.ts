import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { sortByLastMet } from '../../domain/search/sortByLastMet';
import type { PersonSummary } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectPeople } from '../../store/selectors';

const selectPeopleByLastMet = createSelector([selectPeople], sortByLastMet);

/** Returns everyone but `excludedIds`: first `pinnedIds`, then the most recently met. */
export function usePickerCandidates(
  excludedIds?: readonly string[],
  pinnedIds?: readonly string[],
): PersonSummary[] {
  const people = useAppSelector(selectPeopleByLastMet);
  return useMemo(() => {
    const excludedIdSet = new Set(excludedIds);
    const pinnedIdSet = new Set(pinnedIds);
    const candidates = people.filter((person) => !excludedIdSet.has(person.id));
    return [
      ...candidates.filter((person) => pinnedIdSet.has(person.id)),
      ...candidates.filter((person) => !pinnedIdSet.has(person.id)),
    ];
  }, [people, excludedIds, pinnedIds]);
}
