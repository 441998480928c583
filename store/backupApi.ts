import type { BackupStatus } from '@/domain/backupReminder';
import type { Timestamp } from '@/domain/dates';
import { dismissBackupReminder, getBackupStatus, recordBackup } from '@/services/backup/backupStatus';

import { api, callService, runCommand } from './api';

export const { useGetBackupStatusQuery, useRecordBackupMutation, useDismissBackupReminderMutation } = api
  .enhanceEndpoints({ addTagTypes: ['BackupStatus'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getBackupStatus: build.query<BackupStatus, void>({
        queryFn: callService(getBackupStatus),
        providesTags: ['BackupStatus', 'Order'],
      }),
      recordBackup: build.mutation<null, Timestamp>({
        queryFn: runCommand(recordBackup),
        invalidatesTags: ['BackupStatus'],
      }),
      dismissBackupReminder: build.mutation<null, void>({
        queryFn: runCommand(dismissBackupReminder),
        invalidatesTags: ['BackupStatus'],
      }),
    }),
  });
