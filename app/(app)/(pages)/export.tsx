import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportForm } from '@/components/spreadsheets/ExportForm';
import { StackScreen } from '@/components/ui/StackScreen';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('spreadsheets.export.title')}>
      <ExportForm />
    </StackScreen>
  );
}
