import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPicker } from '@/components/backup/BackupPicker';
import { BackupReview } from '@/components/backup/BackupReview';
import { useBackupSelection } from '@/components/backup/useBackupSelection';
import { StackScreen } from '@/components/ui/StackScreen';

/** Outside the `(app)` group, because it also opens on the first run. */
export default function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useBackupSelection();

  return (
    <StackScreen title={t('backup.restore.title')}>
      {selection.backup ? (
        <BackupReview backup={selection.backup} onChooseAnother={selection.run} />
      ) : (
        <BackupPicker selection={selection} />
      )}
    </StackScreen>
  );
}
