import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Database } from '../db/database';

/** The extra argument of every thunk and endpoint. */
export type StoreContext = { database: Database };

/**
 * The cache over SQLite. Each feature injects its endpoints from its own file. A query provides
 * the tags of the data that it reads; a mutation invalidates the tags of the data that it writes.
 */
export const api = createApi({
  baseQuery: fakeBaseQuery<Error>(),
  tagTypes: [
    'People', // people (except x and y), personGroups, personTags, fieldValues
    'Positions',
    'Connections',
    'Groups',
    'Tags',
    'FieldDefs',
    'Attendance', // which people are attached to which entry
    'EntryText', // entries and the notes of their attendees
    'Settings',
  ],
  endpoints: () => ({}),
});

type QueryFn<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: Error }>;

/** Adapts a repository function to an endpoint. `unwrap()` rethrows the repository's own error. */
export function createQueryFn<Result, Argument = void>(
  operation: (database: Database, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra }) => {
    try {
      const result = await operation((extra as StoreContext).database, argument);
      // Immer skips a frozen value instead of traversing and freezing each of its rows.
      Object.freeze(result);
      // RTK Query rejects `undefined` as data, so a void result becomes null.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: error as Error };
    }
  };
}
