import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

import { ProgressActionBar } from './ProgressActionBar';
import type { BackupSelection } from './useBackupSelection';
import { useFailureFormatter } from './useFailureFormatter';

export function BackupPicker({ selection }: { selection: BackupSelection }): ReactElement {
  const { t } = useTranslation();
  const formatFailure = useFailureFormatter();
  const { failure, progress } = selection;
  const step = progress ? 'checking' : 'introduction';

  return (
    <>
      <ScreenScrollView>
        {failure ? (
          <EmptyState graphic="alert-triangle" {...formatFailure(failure)} />
        ) : (
          <EmptyState
            graphic="archive"
            title={t(`backup.restore.${step}.title`)}
            message={t(`backup.restore.${step}.message`)}
          />
        )}
      </ScreenScrollView>
      {progress ? (
        <ProgressActionBar label={t('backup.restore.checking.label')} progress={progress} />
      ) : (
        <ActionBar>
          <Button
            label={failure ? t('backup.restore.chooseAnother') : t('backup.restore.choose')}
            icon="folder"
            isLoading={selection.isRunning}
            onPress={selection.run}
            className="grow"
          />
        </ActionBar>
      )}
    </>
  );
}
