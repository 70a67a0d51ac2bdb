import { useEffect } from 'react';

import type { PersonSummary } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setMapFocus } from '../../store/mapFocusSlice';
import { selectPeopleById } from '../../store/selectors';

/** Returns a person whom the map's focus refers to, and clears the focus once they are deleted. */
export function useFocusedPerson(personId: string): PersonSummary | undefined {
  const dispatch = useAppDispatch();
  const person = useAppSelector(selectPeopleById).get(personId);
  const isDeleted = person === undefined;

  useEffect(() => {
    if (isDeleted) dispatch(setMapFocus(null));
  }, [isDeleted, dispatch]);

  return person;
}
