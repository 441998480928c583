import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { type BackupStatus, isBackupReminderDue } from '@/domain/backupReminder';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';
import { useDismissBackupReminderMutation } from '@/store/backupApi';

export function BackupReminder({ status }: { status: BackupStatus | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [dismissReminder] = useDismissBackupReminderMutation();
  const dismissal = useAsyncAction(t('errors.saveFailed'), () => dismissReminder().unwrap());

  if (!status || !isBackupReminderDue(status, today)) {
    return null;
  }

  return (
    <View className="pb-3">
      <Notice
        icon="shield"
        message={t('backup.reminder.message', { orderCount: status.newOrderCount })}
        action={<TextButton label={t('backup.reminder.action')} onPress={() => router.navigate('/backup')} />}
        onDismiss={dismissal.run}
      />
    </View>
  );
}
