import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { Report } from '@/domain/reports/report';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { exportReportPdf } from '@/services/reports/exportReportPdf';

import { SpendCard } from './SpendCard';
import { StatusDonut } from './StatusDonut';
import { TopItems } from './TopItems';
import { TopVendors } from './TopVendors';

export function ReportView({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveBusiness();
  const { formatDate } = useFormatter();
  const [selectedCurrency, setSelectedCurrency] = useState(profile.business.currency);

  const exportPdf = useAsyncAction(t('errors.pdfFailed'), async () => {
    await dependencies.shareSheet.shareFile(await exportReportPdf(dependencies, report, profile));
  });

  const period = t('reports.period', {
    startDate: formatDate(report.range.startDate),
    endDate: formatDate(report.range.endDate),
  });
  if (report.orderCount === 0) {
    return (
      <EmptyState graphic="pie-chart" title={t('reports.empty')} message={t('reports.emptyMessage', { period })} />
    );
  }

  const currencyReport =
    report.currencies.find(({ currency }) => currency === selectedCurrency) ?? report.currencies[0];
  return (
    <>
      {currencyReport ? (
        <SpendCard
          report={currencyReport}
          period={period}
          currencies={report.currencies.map(({ currency }) => currency)}
          onSelectCurrency={setSelectedCurrency}
        />
      ) : (
        <Notice message={`${period}. ${t('reports.labels.onlyCanceled')}`} />
      )}
      <StatusDonut report={report} />
      {currencyReport && <TopVendors report={currencyReport} />}
      {currencyReport && <TopItems report={currencyReport} />}
      <Button
        label={t('send.exportPdf')}
        icon="download"
        variant="outline"
        isLoading={exportPdf.isRunning}
        onPress={exportPdf.run}
      />
    </>
  );
}
