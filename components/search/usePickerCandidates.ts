import { useMemo } from 'react';

import type { PersonSummary } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectPeopleByLastMet } from '../../store/sortedPeople';

export type PickerCandidates = { people: PersonSummary[]; listTitle: string };

/** Returns everyone but `excludedIds`: first `pinnedIds`, then the most recently met. */
export function usePickerCandidates(
  excludedIds?: readonly string[],
  pinnedIds?: readonly string[],
): PickerCandidates {
  const people = useAppSelector(selectPeopleByLastMet);
  return useMemo(() => {
    const excludedIdSet = new Set(excludedIds);
    const pinnedIdSet = new Set(pinnedIds);
    const candidates = people.filter((person) => !excludedIdSet.has(person.id));
    const pinnedPeople = candidates.filter((person) => pinnedIdSet.has(person.id));
    const otherPeople = candidates.filter((person) => !pinnedIdSet.has(person.id));
    const startsWithMetPerson = pinnedPeople.length === 0 && Boolean(otherPeople[0]?.lastMetDate);
    return {
      people: [...pinnedPeople, ...otherPeople],
      listTitle: startsWithMetPerson ? 'Recently met' : 'Everyone',
    };
  }, [people, excludedIds, pinnedIds]);
}
