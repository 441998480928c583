import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useFallbackFormatter } from '@/hooks/useFallbackFormatter';
import { useFileSizeFormatter } from '@/hooks/useFileSizeFormatter';
import type { ValidatedBackup } from '@/services/backup/validateBackup';
import { useListBusinessesQuery } from '@/store/businessApi';

import { BackupCard } from './BackupCard';
import { BusinessSummaryList } from './BusinessSummaryList';
import { ProgressActionBar } from './ProgressActionBar';
import { useBackupRestore } from './useBackupRestore';

interface BackupReviewProps {
  backup: ValidatedBackup;
  onChooseAnother: () => void;
}

/** Shows what `backup` holds and what it replaces. */
export function BackupReview({ backup, onChooseAnother }: BackupReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFallbackFormatter();
  const formatFileSize = useFileSizeFormatter();
  const restore = useBackupRestore(backup);
  const query = useListBusinessesQuery();
  const currentBusinesses = query.data;
  const { createdAt, fileEntries } = backup.archive;

  if (!currentBusinesses) {
    return (
      <ScreenScrollView>
        <QueryFallback query={query} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ScreenScrollView>
        <BackupCard
          tone="success"
          title={t('backup.restore.valid')}
          subtitle={t('backup.restore.createdAt', { date: formatDateTime(createdAt) })}
          footer={t('backup.restore.fileCount', {
            count: fileEntries.length,
            size: formatFileSize(sumBy(fileEntries, 'sizeBytes')),
          })}
        />
        <Section title={t('backup.restore.contents')}>
          <BusinessSummaryList summaries={backup.businesses} />
        </Section>
        {currentBusinesses.length > 0 && (
          <Section title={t('backup.restore.replaced')}>
            <BusinessSummaryList summaries={currentBusinesses} />
            <Notice isError message={t('backup.restore.replacedHint')} />
          </Section>
        )}
        {!restore.isRunning && <TextButton label={t('backup.restore.chooseAnother')} onPress={onChooseAnother} />}
      </ScreenScrollView>
      {restore.progress ? (
        <ProgressActionBar label={t('backup.restore.running')} progress={restore.progress} />
      ) : (
        <ActionBar>
          <Button
            label={t('backup.restore.action')}
            icon="rotate-ccw"
            isLoading={restore.isRunning}
            onPress={() => restore.run(currentBusinesses)}
            className="grow"
          />
        </ActionBar>
      )}
    </>
  );
}
