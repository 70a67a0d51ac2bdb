import { getTimeline, type Timeline, type TimelineQuery } from '../db/entryExcerptRepository';
import {
  getEntryContent,
  saveEntry,
  type EntrySaveResult,
  type EntrySubmission,
} from '../db/entryRepository';
import { listEntrySummaries, type EntrySummaryQuery } from '../db/entrySummaryRepository';
import type { EntryContent } from '../domain/journal/entryContent';
import type { EntrySummary } from '../domain/journal/journalRows';
import type { LocalDate } from '../domain/types';
import { api, createQueryFn } from './api';
import type { AppThunk } from './rootReducer';

const entryApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEntrySummaries: build.query<
      { terms: string[]; entries: EntrySummary[] },
      EntrySummaryQuery
    >({
      queryFn: createQueryFn(async (database, query: EntrySummaryQuery) => ({
        terms: query.terms,
        entries: await listEntrySummaries(database, query),
      })),
      providesTags: ['EntryText', 'Attendance', 'People'],
    }),
    getTimeline: build.query<Timeline, TimelineQuery>({
      queryFn: createQueryFn(getTimeline),
      providesTags: ['EntryText', 'Attendance', 'People'],
    }),
    saveEntry: build.mutation<EntrySaveResult, EntrySubmission>({
      queryFn: createQueryFn(saveEntry),
      // Attendance reloads every person, which an autosave of text must not do.
      invalidatesTags: (result) =>
        result?.hasAttendanceChanged ? ['EntryText', 'Attendance'] : ['EntryText'],
    }),
  }),
});

export const { useListEntrySummariesQuery, useGetTimelineQuery } = entryApi;

/** Bypasses the cache: an editor that started from stale text would overwrite newer text. */
export function loadEntryContent(date: LocalDate): AppThunk<Promise<EntryContent | null>> {
  return (_dispatch, _getState, { database }) => getEntryContent(database, date);
}

/** A mutation hook would re-render its component at each autosave. */
export function saveEntryContent(
  date: LocalDate,
  content: EntryContent,
): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    dispatch(entryApi.endpoints.saveEntry.initiate({ date, content }, { track: false })).unwrap();
}
