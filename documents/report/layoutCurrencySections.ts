import { formatMonth } from '@/domain/reports/dateRanges';
import type { CurrencyReport, ItemMeasure, OnTimeRate } from '@/domain/reports/report';

import { addBarFractions } from '../charts/chartGeometry';
import { DOCUMENT_COLORS } from '../documentColors';
import { layoutMonthlyChart } from './layoutMonthlyChart';
import { layoutRanking } from './layoutRanking';
import type { ReportContext } from './ReportContext';
import { addBackground, padBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { DocumentSection } from '../layout/paginateSections';
import type { Block } from '../page';
import { layoutTable } from '../table/layoutTable';
import { layoutLabeledRow } from '../templates/headerParts';

export function layoutCurrencySections(report: CurrencyReport, context: ReportContext): DocumentSection[] {
  const { labels } = context;
  const chartHeading = layoutHeading(labels.monthlySpend, labels.spendNote, context);

  return [
    {
      blocks: [stackBlocks([layoutSpendBand(report, context), chartHeading, layoutMonthlyChart(report, context)], 12)],
    },
    layoutMonthTable(report, context),
    layoutVendorRanking(report, context),
    layoutItemRanking(report, 'spend', context),
    layoutItemRanking(report, 'quantity', context),
  ];
}

function layoutSpendBand(
  { currency, spend }: CurrencyReport,
  { labels, formatter, style, width }: ReportContext,
): Block {
  const padding = 10;
  const entry = { label: `${labels.spendIn} ${currency}`, text: formatter.formatAmount(spend, currency) };
  const row = layoutLabeledRow(entry, style.text.heading, style.text.heading, width - 2 * padding);

  return addBackground(padBlock(row, padding, 7), { fillColor: DOCUMENT_COLORS.accent, cornerRadius: 7 });
}

function layoutHeading(title: string, note: string | null, { style, width }: ReportContext): Block {
  return stackBlocks([
    layoutText(title, style.text.heading, width),
    note ? layoutText(note, style.text.footnote, width) : null,
  ]);
}

function layoutMonthTable(
  { months, currency }: CurrencyReport,
  { labels, formatter, style, width }: ReportContext,
): DocumentSection {
  const { header, rows } = layoutTable(
    {
      columns: [
        { header: labels.month, kind: 'text' },
        { header: `${labels.spendIn} ${currency}`, kind: 'amount' },
      ],
      rows: months
        .filter(({ spend }) => spend !== '0')
        .map(({ month, spend }) => [formatMonth(month, 'full'), formatter.formatAmount(spend, currency)]),
    },
    style.table,
    width,
  );
  return { repeatedHeader: header, blocks: rows };
}

function layoutVendorRanking({ vendors, currency }: CurrencyReport, context: ReportContext): DocumentSection {
  const { labels, formatter } = context;
  const formatRate = (rate: OnTimeRate | null): string =>
    rate ? `${formatter.formatPercent(rate.percent)} (${rate.onTimeCount}/${rate.eligibleCount})` : labels.noRate;

  return layoutRanking(
    {
      heading: layoutHeading(`${labels.topVendors} · ${currency}`, null, context),
      headers: [labels.vendor, labels.onTime, labels.spend],
      entries: addBarFractions(vendors, (vendor) => vendor.spend).map(({ name, onTimeRate, spend, fraction }) => ({
        fraction,
        cells: [name, formatRate(onTimeRate), formatter.formatAmount(spend, currency)],
      })),
    },
    context,
  );
}

function layoutItemRanking(
  { topItems, currency }: CurrencyReport,
  measure: ItemMeasure,
  context: ReportContext,
): DocumentSection {
  const { labels, formatter } = context;
  const title = measure === 'spend' ? labels.topItemsBySpend : labels.topItemsByQuantity;

  return layoutRanking(
    {
      heading: layoutHeading(`${title} · ${currency}`, labels.itemSpendNote, context),
      headers: [labels.item, labels.quantity, labels.spend],
      entries: addBarFractions(topItems[measure], (item) => item[measure]).map((item) => ({
        fraction: item.fraction,
        cells: [
          item.description,
          formatter.formatQuantity(item.quantity, item.unit),
          formatter.formatAmount(item.spend, currency),
        ],
      })),
    },
    context,
  );
}
