import {
  configureStore,
  createListenerMiddleware,
  type PayloadAction,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Database } from '../db/database';
import { getDeviceValues } from '../db/deviceValueRepository';
import { CorruptDatabaseError } from '../db/errors';
import { api, type StoreContext } from './api';
import { recordUnexportedChange } from './backup';
import { networkApi } from './networkApi';
import { rootReducer, type RootState } from './rootReducer';
import { settingsApi } from './settingsApi';

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * Creates a store over `database` and loads the queries that most screens share. They stay
 * subscribed for the store's lifetime, so the selectors in selectors.ts always have data.
 * `onCorruption` is called once if a later operation finds the file damaged.
 */
export async function loadStore(
  database: Database,
  onCorruption?: (error: CorruptDatabaseError) => void,
): Promise<AppStore> {
  const context: StoreContext = { database };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { deviceValues: await getDeviceValues(database) },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // By default a query's result waits for the next animation frame before it is rendered.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  const { listPeople, listConnections, listPositions, listGroups, listTags } = networkApi.endpoints;
  await Promise.all([
    store.dispatch(listPeople.initiate()).unwrap(),
    store.dispatch(listConnections.initiate()).unwrap(),
    store.dispatch(listPositions.initiate()).unwrap(),
    store.dispatch(listGroups.initiate()).unwrap(),
    store.dispatch(listTags.initiate()).unwrap(),
    store.dispatch(settingsApi.endpoints.getSettings.initiate()).unwrap(),
  ]);

  listeners.startListening({
    type: `${api.reducerPath}/executeMutation/fulfilled`,
    effect: (_action, { dispatch }) => dispatch(recordUnexportedChange()),
  });
  listeners.startListening({
    predicate: isCorruptionAction,
    effect({ payload }, { unsubscribe }) {
      unsubscribe();
      onCorruption?.(payload);
    },
  });
  return store;
}

function isCorruptionAction(action: UnknownAction): action is PayloadAction<CorruptDatabaseError> {
  return action.payload instanceof CorruptDatabaseError;
}
