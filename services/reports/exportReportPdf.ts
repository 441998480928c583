import type { SharedFile } from '@/device/ShareSheet';
import { layoutReportPages } from '@/documents/report/layoutReportPages';
import type { ReportLabels } from '@/documents/report/ReportLabels';
import type { BusinessProfile } from '@/domain/business';
import type { Report } from '@/domain/reports/report';
import { i18n } from '@/translation/i18n';

import type { AppDependencies } from '../AppDependencies';
import { DOCUMENT_LABELS } from '../documents/documentLabels';
import { loadPrintImages } from '../documents/loadPrintImages';
import { printPages } from '../documents/printPages';

export async function exportReportPdf(
  dependencies: AppDependencies,
  report: Report,
  { business, settings }: BusinessProfile,
): Promise<SharedFile> {
  const { paperSize } = settings;
  const labels: ReportLabels = {
    ...DOCUMENT_LABELS,
    ...i18n.t('orders.status', { returnObjects: true }),
    ...i18n.t('reports.labels', { returnObjects: true }),
  };

  const images = await loadPrintImages(dependencies, [business.logoUri]);
  const logoUri = images.size > 0 ? business.logoUri : null;
  const pages = layoutReportPages(report, { ...business, logoUri }, paperSize, labels);

  return printPages(dependencies, {
    title: i18n.t('reports.fileTitle', { replace: report.range }),
    pages,
    paperSize,
    images,
  });
}
