import { getLatestEntryExcerpt } from '../db/entryExcerptRepository';
import type { EntryExcerpt } from '../domain/recall/extractEntryExcerpt';
import { api, createQueryFn } from './api';

const entryExcerptApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLatestEntryExcerpt: build.query<EntryExcerpt | null, string>({
      queryFn: createQueryFn(getLatestEntryExcerpt),
      providesTags: ['People', 'Attendance', 'EntryText'],
    }),
  }),
});

export const { useGetLatestEntryExcerptQuery } = entryExcerptApi;
