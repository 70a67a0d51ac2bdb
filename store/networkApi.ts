import {
  listConnectionSummaries,
  listGroups,
  listPersonSummaries,
  listTags,
} from '../db/networkRepository';
import { listPositions } from '../db/positionRepository';
import type { ConnectionSummary, Group, PersonSummary, Positions, Tag } from '../domain/types';
import { api, createQueryFn } from './api';

export const networkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPeople: build.query<PersonSummary[], void>({
      queryFn: createQueryFn(listPersonSummaries),
      providesTags: ['People', 'Attendance'],
      // A deep comparison of thousands of rows costs more than the renders that it saves.
      structuralSharing: false,
    }),
    listConnections: build.query<ConnectionSummary[], void>({
      queryFn: createQueryFn(listConnectionSummaries),
      providesTags: ['Connections'],
      structuralSharing: false,
    }),
    listPositions: build.query<Positions, void>({
      queryFn: createQueryFn(listPositions),
      providesTags: ['Positions'],
      structuralSharing: false,
    }),
    listGroups: build.query<Group[], void>({
      queryFn: createQueryFn(listGroups),
      providesTags: ['Groups'],
    }),
    listTags: build.query<Tag[], void>({
      queryFn: createQueryFn(listTags),
      providesTags: ['Tags'],
    }),
  }),
});
