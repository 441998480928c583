import type { BackupStatus } from '@/domain/backupReminder';
import type { Timestamp } from '@/domain/dates';

import type { AppDependencies } from '../AppDependencies';

export async function getBackupStatus({ database, preferenceStore }: AppDependencies): Promise<BackupStatus> {
  const lastBackupAt = await preferenceStore.getItem('lastBackupAt');

  return {
    lastBackupAt,
    reminderDismissedAt: await preferenceStore.getItem('backupReminderDismissedAt'),
    newOrderCount: await database.read(({ orderList }) => orderList.countCreatedAfter(lastBackupAt)),
  };
}

/** Call it only when the backup is known to exist outside the app. */
export function recordBackup({ preferenceStore }: AppDependencies, createdAt: Timestamp): Promise<void> {
  return preferenceStore.setItem('lastBackupAt', createdAt);
}

export function dismissBackupReminder({ preferenceStore, clock }: AppDependencies): Promise<void> {
  return preferenceStore.setItem('backupReminderDismissedAt', clock.getCurrentTime().toISOString());
}
