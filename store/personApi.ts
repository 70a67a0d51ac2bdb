import {
  createPerson,
  deletePerson,
  getPersonProfile,
  savePerson,
  type PersonSubmission,
} from '../db/personRepository';
import type { PersonProfile } from '../domain/people/personProfile';
import { api, createQueryFn } from './api';
import type { AppThunk } from './rootReducer';

const personApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPersonProfile: build.query<PersonProfile | null, string>({
      queryFn: createQueryFn(getPersonProfile),
      providesTags: ['People'],
    }),
    savePerson: build.mutation<string, PersonSubmission>({
      queryFn: createQueryFn(savePerson),
      invalidatesTags: ['People'],
    }),
    createPerson: build.mutation<string, string>({
      queryFn: createQueryFn(createPerson),
      invalidatesTags: ['People'],
    }),
    deletePerson: build.mutation<void, string>({
      queryFn: createQueryFn(deletePerson),
      invalidatesTags: ['People', 'Positions', 'Connections', 'Attendance', 'EntryText'],
    }),
  }),
});

export const {
  useGetPersonProfileQuery,
  useSavePersonMutation,
  useCreatePersonMutation,
  useDeletePersonMutation,
} = personApi;

/** Resolves once the profile of `personId`, or the error of reading it, is in the cache. */
export function prefetchPersonProfile(personId: string): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    dispatch(personApi.endpoints.getPersonProfile.initiate(personId, { subscribe: false }));
}
