import { createSelector } from '@reduxjs/toolkit';

import { indexById } from '../domain/collections';
import { buildGraph } from '../domain/graph/buildGraph';
import type {
  ConnectionSummary,
  Group,
  PersonSummary,
  Positions,
  Settings,
  Tag,
} from '../domain/types';
import { networkApi } from './networkApi';
import type { RootState } from './rootReducer';
import { settingsApi } from './settingsApi';

/** Selects the data of a query that `loadStore` has loaded and keeps subscribed. */
function createPreloadedSelector<Data>(endpoint: {
  name: string;
  select(argument: void): (state: RootState) => { data?: Data };
}): (state: RootState) => Data {
  const selectResult = endpoint.select();
  return (state) => {
    const { data } = selectResult(state);
    if (data === undefined) throw new Error(`Query ${endpoint.name} was not preloaded`);
    return data;
  };
}

const { listPeople, listConnections, listPositions, listGroups, listTags } = networkApi.endpoints;

export const selectPeople = createPreloadedSelector<PersonSummary[]>(listPeople);
export const selectConnections = createPreloadedSelector<ConnectionSummary[]>(listConnections);
export const selectPositions = createPreloadedSelector<Positions>(listPositions);
/** Sorted by name. */
export const selectGroups = createPreloadedSelector<Group[]>(listGroups);
/** Sorted by name. */
export const selectTags = createPreloadedSelector<Tag[]>(listTags);
export const selectSettings = createPreloadedSelector<Settings>(settingsApi.endpoints.getSettings);

export const selectPeopleById = createSelector([selectPeople], (people) => indexById(people));
export const selectGroupsById = createSelector([selectGroups], (groups) => indexById(groups));
export const selectTagsById = createSelector([selectTags], (tags) => indexById(tags));
export const selectGraph = createSelector([selectPeople, selectConnections], buildGraph);
