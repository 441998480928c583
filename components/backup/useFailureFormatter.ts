import { useTranslation } from 'react-i18next';

import { useFileSizeFormatter } from '@/hooks/useFileSizeFormatter';
import type { BackupError } from '@/services/backup/BackupError';

export function useFailureFormatter(): (error: BackupError) => { title: string; message: string } {
  const { t } = useTranslation();
  const formatFileSize = useFileSizeFormatter();

  return ({ reason, missingSpaceBytes }) => ({
    title: t(`backup.failures.${reason}.title`),
    message: t(`backup.failures.${reason}.message`, { size: formatFileSize(missingSpaceBytes) }),
  });
}
