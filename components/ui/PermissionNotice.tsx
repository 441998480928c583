import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Notice } from './Notice';
import { TextButton } from './TextButton';

interface PermissionNoticeProps {
  message: string;
  /** The user may now grant the permission, so the caller hides the notice and asks again on the next attempt. */
  onSettingsOpened: () => void;
}

export function PermissionNotice({ message, onSettingsOpened }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { urlLauncher } = useDependencies();

  const openSettings = useAsyncAction(t('errors.openFailed'), async () => {
    await urlLauncher.openAppSettings();
    onSettingsOpened();
  });

  return (
    <Notice message={message} action={<TextButton label={t('common.openSettings')} onPress={openSettings.run} />} />
  );
}
