import type { Contact } from '@/domain/contact';
import { getLocalDate, getRecordedDate } from '@/domain/dates';
import type { DecimalString } from '@/domain/decimal';
import type { LineItem } from '@/domain/lineItem';
import { roundAmount } from '@/domain/numberFormat';
import type { PurchaseOrder } from '@/domain/order';
import type { CsvCell } from '@/domain/spreadsheets/formatCsv';
import { calculateLineTotal, calculateOrderTotals, type OrderTotals } from '@/domain/totals';
import { i18n } from '@/translation/i18n';

const COLUMN_NAMES = i18n.t('spreadsheets.fields', { returnObjects: true });
const STATUS_NAMES = i18n.t('orders.status', { returnObjects: true });

export interface ExportTable {
  columnNames: string[];
  rows: CsvCell[][];
}

type ExportColumn<Source> = [name: string, getCell: (source: Source) => CsvCell];

/** Dates stay `YYYY-MM-DD`, which spreadsheet programs read the same in every region. */
const ORDER_IDENTITY_COLUMNS: ExportColumn<{ order: PurchaseOrder }>[] = [
  [COLUMN_NAMES.orderNumber, ({ order }) => order.number],
  [COLUMN_NAMES.orderDate, ({ order }) => order.orderDate],
  [COLUMN_NAMES.vendor, ({ order }) => order.vendorSnapshot.name],
  [COLUMN_NAMES.status, ({ order }) => STATUS_NAMES[order.status]],
  [COLUMN_NAMES.currency, ({ order }) => order.currency],
];

const ORDER_COLUMNS: ExportColumn<{ order: PurchaseOrder; totals: OrderTotals }>[] = [
  ...ORDER_IDENTITY_COLUMNS,
  [COLUMN_NAMES.subtotal, ({ totals }) => createAmountCell(totals.subtotal)],
  [COLUMN_NAMES.discount, ({ totals }) => createAmountCell(totals.discount)],
  [COLUMN_NAMES.tax, ({ totals }) => createAmountCell(totals.tax)],
  [COLUMN_NAMES.shipping, ({ totals }) => createAmountCell(totals.shipping)],
  [COLUMN_NAMES.total, ({ totals }) => createAmountCell(totals.total)],
  [COLUMN_NAMES.expectedDate, ({ order }) => order.expectedDate ?? ''],
  [COLUMN_NAMES.sentDate, ({ order }) => (order.sentAt ? getLocalDate(order.sentAt) : '')],
  [COLUMN_NAMES.completedDate, ({ order }) => (order.completedAt ? getRecordedDate(order.completedAt) : '')],
  [COLUMN_NAMES.recipient, ({ order }) => order.recipientSnapshot?.name ?? ''],
  [COLUMN_NAMES.notes, ({ order }) => order.notes],
];

const LINE_ITEM_COLUMNS: ExportColumn<{ order: PurchaseOrder; lineItem: LineItem }>[] = [
  ...ORDER_IDENTITY_COLUMNS,
  [COLUMN_NAMES.description, ({ lineItem }) => lineItem.description],
  [COLUMN_NAMES.quantity, ({ lineItem }) => ({ number: lineItem.quantity })],
  [COLUMN_NAMES.unit, ({ lineItem }) => lineItem.unit],
  [COLUMN_NAMES.rate, ({ lineItem }) => ({ number: lineItem.rate })],
  [COLUMN_NAMES.taxPercent, ({ lineItem }) => ({ number: lineItem.taxPercent })],
  [COLUMN_NAMES.lineTotal, ({ lineItem }) => createAmountCell(calculateLineTotal(lineItem))],
];

const CONTACT_COLUMNS: ExportColumn<Contact>[] = [
  [COLUMN_NAMES.name, ({ name }) => name],
  [COLUMN_NAMES.contactPerson, ({ contactPerson }) => contactPerson],
  [COLUMN_NAMES.email, ({ email }) => email],
  [COLUMN_NAMES.phone, ({ phone }) => phone],
  [COLUMN_NAMES.address, ({ address }) => address],
  [COLUMN_NAMES.notes, ({ notes }) => notes],
  [COLUMN_NAMES.contactKind, ({ kind }) => COLUMN_NAMES[kind]],
];

export function buildOrderTable(orders: PurchaseOrder[]): ExportTable {
  const sources = orders.map((order) => ({ order, totals: calculateOrderTotals(order) }));
  return buildTable(ORDER_COLUMNS, sources);
}

export function buildLineItemTable(orders: PurchaseOrder[]): ExportTable {
  const sources = orders.flatMap((order) => order.lineItems.map((lineItem) => ({ order, lineItem })));
  return buildTable(LINE_ITEM_COLUMNS, sources);
}

export function buildContactTable(contacts: Contact[]): ExportTable {
  return buildTable(CONTACT_COLUMNS, contacts);
}

function buildTable<Source>(columns: ExportColumn<Source>[], sources: Source[]): ExportTable {
  return {
    columnNames: columns.map(([name]) => name),
    rows: sources.map((source) => columns.map(([, getCell]) => getCell(source))),
  };
}

function createAmountCell(amount: DecimalString): CsvCell {
  return { number: roundAmount(amount) };
}
