import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceValues } from '../domain/deviceValues';

const initialState: DeviceValues = {};

export const deviceValuesSlice = createSlice({
  name: 'deviceValues',
  initialState,
  reducers: {
    cacheDeviceValue(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
  },
});
