import { useTranslation } from 'react-i18next';

import { type ConfirmationAnswer, useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { BackupError, catchBackupError } from '@/services/backup/BackupError';
import { createBackup, type CreatedBackup } from '@/services/backup/createBackup';
import { useRecordBackupMutation } from '@/store/backupApi';

import { type TaskProgress, useCancelableTask } from './useCancelableTask';
import { useFailureFormatter } from './useFailureFormatter';

/** Creates a backup and gives it to the share sheet. */
export function useBackupCreation(): AsyncAction & { progress: TaskProgress | null } {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [recordBackup] = useRecordBackupMutation();
  const { progress, runTask } = useCancelableTask();
  const formatFailure = useFailureFormatter();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function askWhetherSaved({ missingFileCount }: CreatedBackup): Promise<ConfirmationAnswer> {
    const warnings = missingFileCount > 0 ? [t('backup.create.missingFiles', { count: missingFileCount })] : [];

    return requestConfirmation({
      icon: 'shield',
      title: t('backup.create.question'),
      message: [t('backup.create.questionMessage'), ...warnings].join('\n\n'),
      confirmLabel: t('backup.create.confirm'),
      declineLabel: t('backup.create.decline'),
    });
  }

  const creation = useAsyncAction(t('backup.create.failed'), async () => {
    const result = await runTask((options) => catchBackupError(createBackup(dependencies, options)));
    if (result === 'canceled') {
      return;
    }
    if (result instanceof BackupError) {
      void requestConfirmation({ ...formatFailure(result), icon: 'alert-triangle', confirmLabel: t('common.ok') });
      return;
    }

    // A share sheet resolves identically after a cancellation, so only "Yes" records the backup.
    await dependencies.shareSheet.shareFile(result.file);
    if ((await askWhetherSaved(result)) === 'confirmed') {
      await recordBackup(result.createdAt).unwrap();
      showToast(t('backup.create.saved'));
    }
  });

  return { ...creation, progress };
}
