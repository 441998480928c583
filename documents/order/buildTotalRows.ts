import { formatAmount, formatPercent, type NumberFormat } from '@/domain/numberFormat';
import type { PrintableOrder } from '@/domain/order';
import type { OrderTotals } from '@/domain/totals';

import type { DocumentLabels, LabeledText, OrderContent } from './OrderContent';

/** The discount and shipping rows appear only when they are not zero. */
export function buildTotalRows(
  order: PrintableOrder,
  totals: OrderTotals,
  format: NumberFormat,
  labels: DocumentLabels,
): Pick<OrderContent, 'summaryRows' | 'total'> {
  const buildRow = (label: string, amount: string): LabeledText => ({
    label,
    text: formatAmount(amount, order.currency, format),
  });
  const percentSuffix =
    order.discountType === 'percent' ? ` (${formatPercent(order.discountValue, format.decimalSep)})` : '';

  return {
    summaryRows: [
      buildRow(labels.subtotal, totals.subtotal),
      totals.discount === '0' ? null : buildRow(`${labels.discount}${percentSuffix}`, `-${totals.discount}`),
      buildRow(labels.tax, totals.tax),
      totals.shipping === '0' ? null : buildRow(labels.shipping, totals.shipping),
    ].filter((row) => row !== null),
    total: buildRow(labels.total, totals.total),
  };
}
