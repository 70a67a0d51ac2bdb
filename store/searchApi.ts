import { getPersonSnippet, searchPeople, type SnippetRequest } from '../db/searchRepository';
import type { PersonMatches, PersonSnippet } from '../domain/search/personSearch';
import { api, createQueryFn } from './api';

const SEARCH_QUERY_OPTIONS = {
  providesTags: ['People', 'Groups', 'Tags', 'FieldDefs', 'Attendance', 'EntryText'],
  structuralSharing: false,
  // Every keystroke adds cache entries; keep them only long enough to serve a backspace.
  keepUnusedDataFor: 5,
} as const;

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPeople: build.query<PersonMatches, string[]>({
      queryFn: createQueryFn(searchPeople),
      ...SEARCH_QUERY_OPTIONS,
    }),
    getPersonSnippet: build.query<PersonSnippet | null, SnippetRequest>({
      queryFn: createQueryFn(getPersonSnippet),
      ...SEARCH_QUERY_OPTIONS,
    }),
  }),
});

export const { useSearchPeopleQuery, useGetPersonSnippetQuery } = searchApi;
