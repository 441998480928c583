import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupFacts } from '@/components/backup/BackupFacts';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { ProgressActionBar } from '@/components/backup/ProgressActionBar';
import { RestoreLink } from '@/components/backup/RestoreLink';
import { useBackupCreation } from '@/components/backup/useBackupCreation';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const creation = useBackupCreation();

  return (
    <StackScreen title={t('backup.title')}>
      <ScreenScrollView>
        <BackupStatusCard />
        <BackupFacts />
        {!creation.progress && <RestoreLink hint={t('backup.restore.openHint')} />}
      </ScreenScrollView>
      {creation.progress ? (
        <ProgressActionBar label={t('backup.create.running')} progress={creation.progress} />
      ) : (
        <ActionBar>
          <Button
            label={t('backup.create.action')}
            icon="share"
            isLoading={creation.isRunning}
            onPress={creation.run}
            className="grow"
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
