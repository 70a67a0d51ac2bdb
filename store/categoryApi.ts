import {
  deleteCategory,
  findOrInsertCategory,
  insertCategory,
  renameCategory,
  setCategoryMembers,
  setGroupColor,
  type CategoryMembers,
  type GroupColor,
  type NamedCategory,
  type NewCategory,
} from '../db/categoryRepository';
import type { CategoryKey } from '../domain/categories/category';
import { api, createQueryFn } from './api';

const categoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    insertCategory: build.mutation<string, NewCategory>({
      queryFn: createQueryFn(insertCategory),
      invalidatesTags: ['Groups', 'Tags'],
    }),
    findOrInsertCategory: build.mutation<string, NewCategory>({
      queryFn: createQueryFn(findOrInsertCategory),
      invalidatesTags: ['Groups', 'Tags'],
    }),
    renameCategory: build.mutation<void, NamedCategory>({
      queryFn: createQueryFn(renameCategory),
      invalidatesTags: ['Groups', 'Tags'],
    }),
    setGroupColor: build.mutation<void, GroupColor>({
      queryFn: createQueryFn(setGroupColor),
      invalidatesTags: ['Groups'],
    }),
    setCategoryMembers: build.mutation<void, CategoryMembers>({
      queryFn: createQueryFn(setCategoryMembers),
      invalidatesTags: ['People'],
    }),
    deleteCategory: build.mutation<void, CategoryKey>({
      queryFn: createQueryFn(deleteCategory),
      invalidatesTags: ['Groups', 'Tags', 'People'],
    }),
  }),
});

export const {
  useDeleteCategoryMutation,
  useFindOrInsertCategoryMutation,
  useInsertCategoryMutation,
  useRenameCategoryMutation,
  useSetCategoryMembersMutation,
  useSetGroupColorMutation,
} = categoryApi;
