import { getLatestEntryExcerpt } from '../db/entryExcerptRepository';
import type { EntryExcerpt } from '../domain/recall/extractEntryExcerpt';
import { api, createQueryFn } from './api';
import type { AppThunk } from './rootReducer';

const entryExcerptApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLatestEntryExcerpt: build.query<EntryExcerpt | null, string>({
      queryFn: createQueryFn(getLatestEntryExcerpt),
      providesTags: ['People', 'Attendance', 'EntryText'],
    }),
  }),
});

export const { useGetLatestEntryExcerptQuery } = entryExcerptApi;

/** Resolves once the excerpt of `personId`, or the error of reading it, is in the cache. */
export function prefetchEntryExcerpt(personId: string): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    dispatch(
      entryExcerptApi.endpoints.getLatestEntryExcerpt.initiate(personId, { subscribe: false }),
    );
}
