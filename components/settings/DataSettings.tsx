import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupAgeFormatter } from '@/components/backup/useBackupAgeFormatter';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useGetBackupStatusQuery } from '@/store/backupApi';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const { data: status } = useGetBackupStatusQuery();
  const formatBackupAge = useBackupAgeFormatter();

  return (
    <Section title={t('backup.section')}>
      <ListGroup>
        <ListRow
          icon="shield"
          title={t('backup.title')}
          subtitle={status && formatBackupAge(status.lastBackupAt)}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow icon="grid" title={t('settings.export')} onPress={() => router.navigate('/export')} />
      </ListGroup>
    </Section>
  );
}
