import {
  deleteConnection,
  insertConnection,
  updateConnection,
  type ConnectionUpdate,
} from '../db/connectionRepository';
import type { ConnectionInput } from '../domain/connections/connectionInput';
import { api, createQueryFn } from './api';

const connectionApi = api.injectEndpoints({
  endpoints: (build) => ({
    insertConnection: build.mutation<void, ConnectionInput>({
      queryFn: createQueryFn(insertConnection),
      invalidatesTags: ['Connections'],
    }),
    updateConnection: build.mutation<void, ConnectionUpdate>({
      queryFn: createQueryFn(updateConnection),
      invalidatesTags: ['Connections'],
    }),
    deleteConnection: build.mutation<void, string>({
      queryFn: createQueryFn(deleteConnection),
      invalidatesTags: ['Connections'],
    }),
  }),
});

export const {
  useDeleteConnectionMutation,
  useInsertConnectionMutation,
  useUpdateConnectionMutation,
} = connectionApi;
