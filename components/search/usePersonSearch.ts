import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { rankPeople } from '../../domain/search/personSearch';
import { splitSearchQuery } from '../../domain/search/splitSearchQuery';
import type { PersonSummary } from '../../domain/types';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useSearchPeopleQuery } from '../../store/searchApi';

export type PersonSearch = {
  /** Name matches come first; otherwise the order of `people` is kept. */
  results: readonly PersonSummary[];
  /** The terms that `results` match. Both keep their previous value while a search runs. */
  terms: readonly string[];
  isError: boolean;
  refetch(): unknown;
};

const NO_TERMS: readonly string[] = [];

/** Filters `people` by `query`. A blank `query` matches everyone. A hidden screen does not search. */
export function usePersonSearch(people: readonly PersonSummary[], query: string): PersonSearch {
  const isScreenFocused = useIsScreenFocused();
  const { data, isError, refetch } = useSearchPeopleQuery(
    isScreenFocused ? splitSearchQuery(query) : skipToken,
  );
  // The result of a blank query is ignored, so that its arrival does not render the rows again.
  const matches = data !== undefined && data.terms.length > 0 ? data : null;
  const results = useMemo(
    () => (matches ? rankPeople(people, matches) : people),
    [people, matches],
  );
  return { results, terms: matches?.terms ?? NO_TERMS, isError, refetch };
}
