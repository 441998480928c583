import type { BusinessProfile } from '@/domain/business';
import { deleteBusiness } from '@/services/business/deleteBusiness';
import { getActiveBusiness } from '@/services/business/getActiveBusiness';
import { type BusinessSummary, listBusinessSummaries } from '@/services/business/listBusinessSummaries';
import { saveBusiness, type SaveBusinessRequest } from '@/services/business/saveBusiness';
import { type SettingsChanges, updateSettings } from '@/services/business/updateSettings';

import { api, callService, readDatabase, runCommand } from './api';

export const {
  useGetActiveBusinessQuery,
  useListBusinessesQuery,
  useActivateBusinessMutation,
  useSaveBusinessMutation,
  useDeleteBusinessMutation,
  useUpdateSettingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getActiveBusiness: build.query<BusinessProfile | null, void>({
      queryFn: callService(getActiveBusiness),
      providesTags: ['Business'],
    }),
    listBusinesses: build.query<BusinessSummary[], void>({
      queryFn: readDatabase(listBusinessSummaries),
      providesTags: ['Business', 'Order'],
    }),
    activateBusiness: build.mutation<null, string>({
      queryFn: runCommand(({ preferenceStore }, businessId) => preferenceStore.setItem('activeBusinessId', businessId)),
      invalidatesTags: ['Business'],
    }),
    saveBusiness: build.mutation<null, SaveBusinessRequest>({
      queryFn: runCommand(saveBusiness),
      invalidatesTags: ['Business'],
    }),
    deleteBusiness: build.mutation<null, string>({
      queryFn: runCommand(deleteBusiness),
      invalidatesTags: ['Business', 'Contact', 'Order'],
    }),
    updateSettings: build.mutation<null, SettingsChanges>({
      queryFn: runCommand(updateSettings),
      invalidatesTags: ['Business'],
    }),
  }),
});
