import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResultsState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState graphic="search" title={t('common.noResults.title')} message={t('common.noResults.message')} />;
}
