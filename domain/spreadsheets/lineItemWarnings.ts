import { type ColumnMapping, findFieldColumn, getFieldCell, hasAnyField } from './columnMapping';
import { type LineItemField, UNQUALIFIED_TAX_PATTERN } from './lineItemFields';
import { readNumber } from './numberCells';
import type { AcceptedRow } from './reviewRows';
import { getCellText } from './sheet';
import type { Column, Table } from './table';
import { type CurrencyCode, getCurrencySymbol, isCurrencyCode } from '../currencies';
import { Decimal, type DecimalString } from '../decimal';
import type { LineItemDetails } from '../lineItem';
import type { DecimalSeparator } from '../numberFormat';
import { calculateLineTotal } from '../totals';

const ROUNDING_TOLERANCE = '0.01';

/** Lists the rows whose own line total is not quantity × rate, as with a discount or a price per hundred. */
export function listMismatchedRowNumbers(
  { rows }: Table,
  mapping: ColumnMapping<LineItemField>,
  acceptedRows: AcceptedRow<LineItemDetails>[],
  decimalSep: DecimalSeparator,
): number[] {
  if (!hasAnyField(mapping, 'lineTotal') || !hasAnyField(mapping, 'quantity')) {
    return [];
  }

  const lineItemsByRowNumber = new Map(acceptedRows.map(({ rowNumber, value }) => [rowNumber, value]));
  return rows
    .filter((row) => {
      const lineItem = lineItemsByRowNumber.get(row.rowNumber);
      const statedTotal = readNumber(getFieldCell(row, mapping, 'lineTotal'), decimalSep);
      return lineItem && statedTotal && !matchesLineTotal(statedTotal, lineItem);
    })
    .map(({ rowNumber }) => rowNumber);
}

/** Returns a currency sign or code that marks the prices and does not denote `currency`. */
export function findForeignCurrency(
  { columns }: Table,
  mapping: ColumnMapping<LineItemField>,
  currency: CurrencyCode,
): string | undefined {
  const markedColumns = [findFieldColumn(mapping, 'rate'), columns.find(({ key }) => key === 'CURRENCY')];

  return markedColumns
    .flatMap((column) => (column ? [column.name, ...column.sampleCells.map(getCellText)] : []))
    .flatMap((text) => text.match(/\p{Sc}/gu) ?? text.split(/[^A-Za-z]+/).filter(isCurrencyCode))
    .find((mark) => mark !== currency && !getCurrencySymbol(currency).includes(mark));
}

/** Returns a tax column while no column gives the tax percent, as when it holds amounts. */
export function findUnusedTaxColumn({ columns }: Table, mapping: ColumnMapping<LineItemField>): Column | undefined {
  return hasAnyField(mapping, 'taxPercent')
    ? undefined
    : columns.find(({ key }) => UNQUALIFIED_TAX_PATTERN.test(key.replace(/AMOUNT$/, '')));
}

/** A line total can be stated before or after tax. */
function matchesLineTotal(statedTotal: DecimalString, lineItem: LineItemDetails): boolean {
  const netTotal = calculateLineTotal(lineItem);
  const difference = Decimal.sub(statedTotal, netTotal);
  const tax = Decimal.mul(netTotal, lineItem.taxPercent).div(100);

  return difference.abs().lte(ROUNDING_TOLERANCE) || difference.minus(tax).abs().lte(ROUNDING_TOLERANCE);
}
