import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      graphic="compass"
      title={t('errors.notFound.title')}
      message={t('errors.notFound.message')}
      action={<Button label={t('errors.notFound.action')} onPress={() => router.dismissTo('/')} />}
    />
  );
}
