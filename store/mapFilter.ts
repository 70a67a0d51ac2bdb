import { createSelector } from '@reduxjs/toolkit';

import { CATEGORY_ID_PROPERTIES, type CategoryKey } from '../domain/categories/category';
import { toggleValue } from '../domain/collections';
import type { DeviceValueDefinition } from '../domain/deviceValues';
import {
  applyMapFilter,
  countFilterCriteria,
  EMPTY_MAP_FILTER,
  type MapFilter,
} from '../domain/map/mapFilter';
import { saveDeviceValue, selectDeviceValue } from './deviceValues';
import type { AppThunk, RootState } from './rootReducer';
import { selectGraph, selectGroupsById, selectTagsById } from './selectors';

const MAP_FILTER: DeviceValueDefinition<MapFilter> = {
  key: 'mapFilter',
  defaultValue: EMPTY_MAP_FILTER,
};

/** Selects the stored filter without the groups and tags that have since been deleted. */
export const selectMapFilter = createSelector(
  [(state: RootState) => selectDeviceValue(state, MAP_FILTER), selectGroupsById, selectTagsById],
  (filter, groupsById, tagsById): MapFilter => {
    const groupIds = filter.groupIds.filter((groupId) => groupsById.has(groupId));
    const tagIds = filter.tagIds.filter((tagId) => tagsById.has(tagId));
    const isUnchanged =
      groupIds.length === filter.groupIds.length && tagIds.length === filter.tagIds.length;
    return isUnchanged ? filter : { ...filter, groupIds, tagIds };
  },
);

export function selectIsMapFiltered(state: RootState): boolean {
  return countFilterCriteria(selectMapFilter(state)) > 0;
}

export const selectMapFilterResult = createSelector([selectGraph, selectMapFilter], applyMapFilter);

export function updateMapFilter(changes: Partial<MapFilter>): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveDeviceValue(MAP_FILTER, { ...selectMapFilter(getState()), ...changes }));
  };
}

export function clearMapFilter(): AppThunk {
  return updateMapFilter(EMPTY_MAP_FILTER);
}

export function toggleFilterCategory({ kind, id }: CategoryKey): AppThunk {
  return (dispatch, getState) => {
    const idProperty = CATEGORY_ID_PROPERTIES[kind];
    const selectedIds = selectMapFilter(getState())[idProperty];
    dispatch(updateMapFilter({ [idProperty]: toggleValue(selectedIds, id) }));
  };
}

/** Also clears the flag of the person set, which would otherwise override `includesNeighbors`. */
export function setFilterIncludesNeighbors(includesNeighbors: boolean): AppThunk {
  return (dispatch, getState) => {
    const { personSet } = selectMapFilter(getState());
    dispatch(
      updateMapFilter({
        includesNeighbors,
        personSet: personSet && { ...personSet, includesNeighbors: false },
      }),
    );
  };
}
