import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportBrowser } from '@/components/reports/ReportBrowser';
import { TabScreen } from '@/components/shell/TabScreen';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('reports.title')}>
      <ReportBrowser />
    </TabScreen>
  );
}
