import {
  countFieldValues,
  deleteFieldDef,
  insertFieldDef,
  listFieldDefs,
  moveFieldDef,
  renameFieldDef,
  type FieldMove,
} from '../db/fieldRepository';
import type { FieldDef } from '../domain/types';
import { api, createQueryFn } from './api';

const fieldApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFieldDefs: build.query<FieldDef[], void>({
      queryFn: createQueryFn(listFieldDefs),
      providesTags: ['FieldDefs'],
    }),
    countFieldValues: build.query<Partial<Record<string, number>>, void>({
      queryFn: createQueryFn(countFieldValues),
      providesTags: ['People'],
    }),
    insertFieldDef: build.mutation<void, Pick<FieldDef, 'name' | 'type'>>({
      queryFn: createQueryFn(insertFieldDef),
      invalidatesTags: ['FieldDefs'],
    }),
    renameFieldDef: build.mutation<void, Pick<FieldDef, 'id' | 'name'>>({
      queryFn: createQueryFn(renameFieldDef),
      invalidatesTags: ['FieldDefs'],
    }),
    moveFieldDef: build.mutation<void, FieldMove>({
      queryFn: createQueryFn(moveFieldDef),
      invalidatesTags: ['FieldDefs'],
    }),
    deleteFieldDef: build.mutation<void, string>({
      queryFn: createQueryFn(deleteFieldDef),
      invalidatesTags: ['FieldDefs', 'People'],
    }),
  }),
});

export const {
  useListFieldDefsQuery,
  useCountFieldValuesQuery,
  useInsertFieldDefMutation,
  useRenameFieldDefMutation,
  useMoveFieldDefMutation,
  useDeleteFieldDefMutation,
} = fieldApi;
