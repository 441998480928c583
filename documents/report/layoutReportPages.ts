import type { Business } from '@/domain/business';
import { createFormatter } from '@/domain/formatter';
import type { Report } from '@/domain/reports/report';
import type { PaperSize } from '@/domain/settings';

import { layoutCurrencySections } from './layoutCurrencySections';
import { layoutStatusChart } from './layoutStatusChart';
import type { ReportLabels } from './ReportLabels';
import { assemblePages, getContentSize } from '../layout/assemblePages';
import { layoutText } from '../layout/layoutText';
import { paginateSections } from '../layout/paginateSections';
import { buildSender } from '../order/buildOrderContent';
import { type Page, PAGE_SIZES } from '../page';
import { layoutBanner, modernTemplate } from '../templates/modernTemplate';
import type { TemplateStyle } from '../templates/Template';

const STYLE: TemplateStyle = {
  ...modernTemplate.style,
  sectionGap: 22,
  table: { ...modernTemplate.style.table, cellPaddingY: 4 },
};

export function layoutReportPages(
  report: Report,
  business: Business,
  paperSize: PaperSize,
  labels: ReportLabels,
): Page[] {
  const pageSize = PAGE_SIZES[paperSize];
  const { width, height } = getContentSize(pageSize, STYLE.margin);
  const formatter = createFormatter(business);
  const context = { labels, formatter, width, style: STYLE };

  const metadata = [
    { label: labels.startDate, text: formatter.formatDate(report.range.startDate) },
    { label: labels.endDate, text: formatter.formatDate(report.range.endDate) },
    { label: labels.orders, text: formatter.formatNumber(report.orderCount) },
  ];
  const banner = layoutBanner(
    { title: labels.title, logoUri: business.logoUri, sender: buildSender(business, labels), metadata },
    width,
  );

  const spendSections =
    report.currencies.length > 0
      ? report.currencies.flatMap((currencyReport) => layoutCurrencySections(currencyReport, context))
      : [{ blocks: [layoutText(labels.onlyCanceled, STYLE.text.muted, width)] }];
  const sections = [{ blocks: [banner] }, { blocks: [layoutStatusChart(report, context)] }, ...spendSections];

  const footer = { businessName: business.name, reference: labels.title, formatPageNumber: labels.formatPageNumber };
  return assemblePages(paginateSections(sections, height, STYLE.sectionGap), pageSize, STYLE.margin, footer);
}
