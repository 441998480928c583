import { useTranslation } from 'react-i18next';

import { countDaysBetween, getLocalDate, type Timestamp } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

export function useBackupAgeFormatter(): (lastBackupAt: Timestamp | null) => string {
  const { t } = useTranslation();
  const today = useToday();

  // A backup from a device whose clock was ahead has a date in the future.
  return (lastBackupAt) =>
    lastBackupAt === null
      ? t('backup.status.never')
      : t('backup.status.age', { count: Math.max(countDaysBetween(getLocalDate(lastBackupAt), today), 0) });
}
