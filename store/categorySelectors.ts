import { createSelector } from '@reduxjs/toolkit';

import { buildCategories, type Category, type CategoryKind } from '../domain/categories/category';
import { selectGroups, selectPeople, selectTags } from './selectors';

/** Each list is sorted by name. */
export const selectCategoriesByKind = createSelector(
  [selectGroups, selectTags, selectPeople],
  (groups, tags, people): Record<CategoryKind, Category[]> => ({
    group: buildCategories('group', groups, people),
    tag: buildCategories('tag', tags, people),
  }),
);
