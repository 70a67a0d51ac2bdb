import { useDeferredValue, useState } from 'react';

import type { EntrySummary } from '../../domain/journal/journalRows';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useListEntrySummariesQuery } from '../../store/entryApi';

type EntrySummaries = {
  /** The latest result, which is kept while the next one loads. */
  entries: EntrySummary[] | undefined;
  /** The terms that `entries` were loaded for. */
  matchedTerms: string[];
  isError: boolean;
  refetch(): unknown;
  loadMoreEntries(): void;
};

const INITIAL_LIMIT = 40;

/** Loads the newest entries that match `terms`. It does not refetch while the screen is hidden. */
export function useEntrySummaries(terms: string[]): EntrySummaries {
  const searchKey = terms.join(' ');
  const [range, setRange] = useState({ searchKey, limit: INITIAL_LIMIT });
  if (range.searchKey !== searchKey) setRange({ searchKey, limit: INITIAL_LIMIT });

  const { limit } = range;
  const isFocused = useIsScreenFocused();
  // The first result loads regardless of focus, so that a preloaded tab opens with its entries.
  const [hasLoaded, setHasLoaded] = useState(false);
  // A skipped query keeps only data that has been committed, so skipping starts one render later.
  const canSkip = useDeferredValue(hasLoaded);
  const { data, isError, refetch } = useListEntrySummariesQuery(
    { terms, limit },
    { skip: canSkip && !isFocused },
  );
  if (data !== undefined && !hasLoaded) setHasLoaded(true);

  return {
    entries: isError ? undefined : data?.entries,
    matchedTerms: data?.terms ?? terms,
    isError,
    refetch,
    // One growing query, unlike pages, keeps the scroll position when it is refetched.
    loadMoreEntries() {
      if (data?.entries.length === limit) setRange({ searchKey, limit: limit * 2 });
    },
  };
}
