import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { buildMapModel } from '../domain/map/buildMapModel';
import { selectMapFilterResult } from './mapFilter';
import { selectMapFocus } from './mapFocusSlice';
import { networkApi } from './networkApi';
import type { RootState } from './rootReducer';
import { selectGraph, selectGroups, selectPositions } from './selectors';

export const selectMapModel = createSelector(
  [selectGraph, selectPositions, selectGroups, selectMapFilterResult, selectMapFocus],
  (graph, positions, groups, { visibilities }, focus) =>
    buildMapModel({ graph, positions, groups, visibilities, focus }),
  // Keeps the unfocused model through a focus and a path. The default would keep every model alive.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 3 } },
);

const selectPeopleResult = networkApi.endpoints.listPeople.select();
const selectConnectionsResult = networkApi.endpoints.listConnections.select();

/** Whether the graph is about to change, because people or connections are being read again. */
export function selectIsGraphRefreshing(state: RootState): boolean {
  return selectPeopleResult(state).isLoading || selectConnectionsResult(state).isLoading;
}
