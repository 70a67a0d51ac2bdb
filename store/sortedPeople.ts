import { createSelector } from '@reduxjs/toolkit';

import { sortByName } from '../domain/collation';
import type { DeviceValueDefinition } from '../domain/deviceValues';
import { sortByLastMet } from '../domain/search/sortByLastMet';
import type { PersonSummary } from '../domain/types';
import { selectDeviceValue } from './deviceValues';
import type { RootState } from './rootReducer';
import { selectPeople } from './selectors';

export type PeopleSortOrder = 'name' | 'closeness' | 'lastMet';

export const PEOPLE_SORT_ORDER: DeviceValueDefinition<PeopleSortOrder> = {
  key: 'peopleSortOrder',
  defaultValue: 'name',
};

// Collating thousands of names is costly, so each order is memoized until the list changes.
const selectPeopleByName = createSelector([selectPeople], (people) => sortByName(people));
const selectPeopleByCloseness = createSelector([selectPeopleByName], (people) =>
  [...people].sort((first, second) => second.closeness - first.closeness),
);
export const selectPeopleByLastMet = createSelector([selectPeople], sortByLastMet);

const SELECTORS_BY_ORDER = {
  name: selectPeopleByName,
  closeness: selectPeopleByCloseness,
  lastMet: selectPeopleByLastMet,
};

/** Selects everyone in the stored order. Ties are sorted by name. */
export function selectSortedPeople(state: RootState): PersonSummary[] {
  return SELECTORS_BY_ORDER[selectDeviceValue(state, PEOPLE_SORT_ORDER)](state);
}
