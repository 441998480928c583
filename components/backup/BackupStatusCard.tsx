import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetBackupStatusQuery } from '@/store/backupApi';

import { BackupCard } from './BackupCard';
import { useBackupAgeFormatter } from './useBackupAgeFormatter';

export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const formatBackupAge = useBackupAgeFormatter();
  const query = useGetBackupStatusQuery();

  if (!query.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="h-32" />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  const { lastBackupAt, newOrderCount } = query.data;
  const hasBackup = lastBackupAt !== null;

  return (
    <BackupCard
      tone={hasBackup && newOrderCount === 0 ? 'success' : 'warning'}
      title={formatBackupAge(lastBackupAt)}
      subtitle={hasBackup ? formatDateTime(lastBackupAt) : t('backup.status.neverHint')}
      footer={hasBackup || newOrderCount > 0 ? t('backup.status.newOrders', { count: newOrderCount }) : undefined}
    />
  );
}
