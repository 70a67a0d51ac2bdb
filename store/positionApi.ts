import { original, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { saveInitialPositions, savePositions } from '../db/positionRepository';
import type { Positions } from '../domain/types';
import { api, createQueryFn } from './api';
import { networkApi } from './networkApi';
import type { AppThunk, RootState } from './rootReducer';
import { selectPositions } from './selectors';

type MutationLifecycle = {
  dispatch: ThunkDispatch<RootState, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Positions }>;
};

/** Keeps a mutation's result out of the store, where nothing would ever release it. */
const UNTRACKED = { track: false };

/** Merges the written positions into the cache, which is cheaper than reading all of them again. */
async function cacheSavedPositions(_: Positions, lifecycle: MutationLifecycle): Promise<void> {
  // The caller of the mutation reports a failure.
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (!result) return;
  lifecycle.dispatch(
    networkApi.util.updateQueryData('listPositions', undefined, (draft) =>
      Object.freeze({ ...original(draft), ...result.data }),
    ),
  );
}

const positionApi = api.injectEndpoints({
  endpoints: (build) => ({
    savePositions: build.mutation<Positions, Positions>({
      queryFn: createQueryFn(savePositions),
      onQueryStarted: cacheSavedPositions,
    }),
    saveInitialPositions: build.mutation<Positions, Positions>({
      queryFn: createQueryFn(saveInitialPositions),
      onQueryStarted: cacheSavedPositions,
    }),
  }),
});

/** Saves `positions` and resolves to those that they replaced. */
export function replacePositions(positions: Positions): AppThunk<Promise<Positions>> {
  return async (dispatch, getState) => {
    const previousPositions = selectPositions(getState());
    const saved = await dispatch(
      positionApi.endpoints.savePositions.initiate(positions, UNTRACKED),
    ).unwrap();
    const replacedIds = Object.keys(saved).filter((id) => id in previousPositions);
    return Object.fromEntries(replacedIds.map((id) => [id, previousPositions[id]]));
  };
}

/** Saves the positions of the people who still have none, and resolves to those positions. */
export function addPositions(positions: Positions): AppThunk<Promise<Positions>> {
  return (dispatch) =>
    dispatch(positionApi.endpoints.saveInitialPositions.initiate(positions, UNTRACKED)).unwrap();
}
