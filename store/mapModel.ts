import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { buildMapModel } from '../domain/map/buildMapModel';
import { selectMapFilterResult } from './mapFilter';
import { selectMapFocus } from './mapFocusSlice';
import { selectPositions } from './positionApi';
import { selectGraph, selectGroups } from './selectors';

export const selectMapModel = createSelector(
  [selectGraph, selectPositions, selectGroups, selectMapFilterResult, selectMapFocus],
  (graph, positions, groups, { visibilities }, focus) =>
    buildMapModel({ graph, positions, groups, visibilities, focus }),
  // The default memoizer would keep earlier models alive.
  { memoize: lruMemoize },
);
