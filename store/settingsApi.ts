import { getSettings, updateSettings } from '../db/settingsRepository';
import type { Settings } from '../domain/types';
import { api, createQueryFn } from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(getSettings),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<void, Partial<Settings>>({
      queryFn: createQueryFn(updateSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;
