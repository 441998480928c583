import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { BackupError, catchBackupError } from '@/services/backup/BackupError';
import { validateBackup, type ValidatedBackup } from '@/services/backup/validateBackup';
import { deleteTemporaryDirectory } from '@/services/files/temporaryDirectories';

import { type TaskProgress, useCancelableTask } from './useCancelableTask';

export interface BackupSelection extends AsyncAction {
  progress: TaskProgress | null;
  backup: ValidatedBackup | null;
  /** Why the last picked file was rejected. */
  failure: BackupError | null;
}

/** Lets the user pick a file, and validates it. */
export function useBackupSelection(): BackupSelection {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { progress, runTask } = useCancelableTask();
  const [backup, setBackup] = useState<ValidatedBackup | null>(null);
  const [failure, setFailure] = useState<BackupError | null>(null);

  useEffect(() => {
    if (backup) {
      return () => void deleteTemporaryDirectory(dependencies, backup.directoryUri);
    }
  }, [dependencies, backup]);

  const selection = useAsyncAction(t('backup.restore.readFailed'), async () => {
    const file = await dependencies.documentPicker.pickDocument();
    if (!file) {
      return;
    }

    setBackup(null);
    setFailure(null);
    const result = await runTask((options) => catchBackupError(validateBackup(dependencies, file, options)));
    if (result instanceof BackupError) {
      setFailure(result);
    } else if (result !== 'canceled') {
      setBackup(result);
    }
  });

  return { ...selection, progress, backup, failure };
}
