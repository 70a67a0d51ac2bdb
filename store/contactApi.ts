import {
  importContacts,
  listPersonIdentities,
  type ContactImport,
  type ContactImportResult,
  type PersonIdentity,
} from '../db/contactRepository';
import { api, createQueryFn } from './api';

const contactApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPersonIdentities: build.query<PersonIdentity[], void>({
      queryFn: createQueryFn(listPersonIdentities),
      providesTags: ['People'],
      structuralSharing: false,
    }),
    importContacts: build.mutation<ContactImportResult, ContactImport>({
      queryFn: createQueryFn(importContacts),
      invalidatesTags: ['People', 'Groups'],
    }),
  }),
});

export const {
  useListPersonIdentitiesQuery,
  useLazyListPersonIdentitiesQuery,
  useImportContactsMutation,
} = contactApi;
