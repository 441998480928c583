import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      graphic="alert-triangle"
      title={title ?? t('errors.loadFailed')}
      message={message ?? t('errors.unexpected')}
      action={<Button label={t('common.retry')} icon="refresh-cw" onPress={onRetry} />}
    />
  );
}
