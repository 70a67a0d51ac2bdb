import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapFocus } from '../domain/map/mapFocus';

const initialState: { focus: MapFocus | null } = { focus: null };

export const mapFocusSlice = createSlice({
  name: 'mapFocus',
  initialState,
  reducers: {
    setMapFocus(state, { payload }: PayloadAction<MapFocus | null>) {
      state.focus = payload;
    },
  },
  selectors: { selectMapFocus: (state) => state.focus },
});

export const { setMapFocus } = mapFocusSlice.actions;
export const { selectMapFocus } = mapFocusSlice.selectors;
