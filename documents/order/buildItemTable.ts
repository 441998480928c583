import { weakMapMemoize } from 'reselect';

import type { CurrencyCode } from '@/domain/currencies';
import type { LineItem } from '@/domain/lineItem';
import { formatAmount, formatPercent, formatQuantity, formatRate, type NumberFormat } from '@/domain/numberFormat';
import type { PrintableOrder } from '@/domain/order';
import { calculateLineTotal } from '@/domain/totals';

import type { DocumentLabels } from './OrderContent';
import type { Table, TableColumn, TableRow } from '../table/Table';

/** An unchanged line item gives the identical row, so that an edit formats and lays out only its own line. */
export function buildItemTable(order: PrintableOrder, format: NumberFormat, labels: DocumentLabels): Table {
  return {
    columns: buildColumns(labels),
    rows: order.lineItems.map((lineItem, index) => buildRow(lineItem, format, index + 1, order.currency)),
  };
}

const buildColumns = weakMapMemoize((labels: DocumentLabels): TableColumn[] => [
  { header: labels.lineNumber, kind: 'index' },
  { header: labels.description, kind: 'text' },
  { header: labels.quantity, kind: 'number' },
  { header: labels.rate, kind: 'number' },
  { header: labels.tax, kind: 'number' },
  { header: labels.amount, kind: 'amount' },
]);

const buildRow = weakMapMemoize(
  (lineItem: LineItem, format: NumberFormat, lineNumber: number, currency: CurrencyCode): TableRow => [
    String(lineNumber),
    ...formatCells(lineItem, format, currency),
  ],
);

/** Memoized apart from the line number, which changes when an earlier line is moved or removed. */
const formatCells = weakMapMemoize((lineItem: LineItem, format: NumberFormat, currency: CurrencyCode): string[] => [
  lineItem.description,
  formatQuantity(lineItem.quantity, lineItem.unit, format.decimalSep),
  formatRate(lineItem.rate, currency, format),
  formatPercent(lineItem.taxPercent, format.decimalSep),
  formatAmount(calculateLineTotal(lineItem), currency, format),
]);
