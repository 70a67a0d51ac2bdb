import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { api, type StoreContext } from './api';
import { deviceValuesSlice } from './deviceValuesSlice';
import { mapFocusSlice } from './mapFocusSlice';

export const rootReducer = combineSlices(api, deviceValuesSlice, mapFocusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
