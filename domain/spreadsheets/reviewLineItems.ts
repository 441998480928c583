import uniq from 'lodash/uniq';

import { type ColumnMapping, getFieldCell, hasAnyField, listFieldTexts } from './columnMapping';
import { detectDecimalSeparator, type SeparatorDetection } from './detectDecimalSeparator';
import { type LineItemField, NUMBER_FIELDS } from './lineItemFields';
import { getNumberKind, getNumberUnit, type NumberKind, readNumber } from './numberCells';
import { reviewRows, type RowResult, type RowReview, validateRow } from './reviewRows';
import type { Cell, SheetRow } from './sheet';
import type { Table } from './table';
import { convertToPercent, type TaxNotation } from './taxNotation';
import { Decimal, type DecimalString } from '../decimal';
import { LIMITS } from '../limits';
import { getLineItemSchema, type LineItemDetails } from '../lineItem';
import type { DecimalSeparator } from '../numberFormat';
import { createIdentityKey } from '../textKeys';
import { ERROR_CODES } from '../validation';

type LineItemMapping = ColumnMapping<LineItemField>;

export interface NumberNotation {
  decimalSep: DecimalSeparator;
  taxNotation: TaxNotation;
}

/** A price list has no quantities. Its rows are read with a quantity of 1, and the user chooses among them. */
export function isPriceList(mapping: LineItemMapping): boolean {
  return !hasAnyField(mapping, 'quantity');
}

export function detectLineItemSeparator(table: Table, mapping: LineItemMapping): SeparatorDetection {
  const numberColumns = mapping.filter(({ field }) => NUMBER_FIELDS.includes(field)).map(({ column }) => column);
  return detectDecimalSeparator(table, numberColumns);
}

export function reviewLineItems(
  table: Table,
  mapping: LineItemMapping,
  notation: NumberNotation,
): RowReview<LineItemDetails, LineItemField> {
  return reviewRows(table, (row) => readLineItem(row, mapping, notation));
}

function readLineItem(
  row: SheetRow,
  mapping: LineItemMapping,
  { decimalSep, taxNotation }: NumberNotation,
): RowResult<LineItemDetails, LineItemField> {
  const priceField = hasAnyField(mapping, 'rate') ? 'rate' : 'lineTotal';
  const quantityCell = isPriceList(mapping) ? '1' : getFieldCell(row, mapping, 'quantity');
  const quantityUnit = getNumberUnit(quantityCell);
  const [unit = quantityUnit] = listFieldTexts(row, mapping, 'unit');
  // "2 dozen" beside the unit "pcs" is not 2 pcs.
  const hasConflictingUnits = quantityUnit !== '' && createIdentityKey(quantityUnit) !== createIdentityKey(unit);

  const quantity = readNumberOfKind(quantityCell, 'withUnit', decimalSep);
  if (quantity === null || hasConflictingUnits) {
    return rejectNumber('quantity');
  }
  const price = readNumberOfKind(getFieldCell(row, mapping, priceField), 'money', decimalSep);
  if (price === null) {
    return rejectNumber(priceField);
  }
  const tax = readNumberOfKind(getFieldCell(row, mapping, 'taxPercent'), 'percent', decimalSep);
  if (tax === null) {
    return rejectNumber('taxPercent');
  }

  return validateRow(getLineItemSchema('.'), {
    description: uniq(listFieldTexts(row, mapping, 'description')).join(' – '),
    quantity,
    unit,
    rate: priceField === 'rate' ? price : deriveRate(price, quantity),
    taxPercent: tax && convertToPercent(tax, taxNotation),
  });
}

/** Returns empty text for an empty cell, and null for text that is neither a plain number nor one of `kind`. */
function readNumberOfKind(cell: Cell, kind: NumberKind, decimalSep: DecimalSeparator): DecimalString | null {
  if (cell === '') {
    return '';
  }

  const cellKind = getNumberKind(cell);
  return cellKind === 'plain' || cellKind === kind ? readNumber(cell, decimalSep) : null;
}

function rejectNumber(field: LineItemField): RowResult<never, LineItemField> {
  return { reason: { type: 'invalid', field, errorCode: ERROR_CODES.numberInvalid } };
}

function deriveRate(lineTotal: string, quantity: string): string {
  if (lineTotal === '' || Number(quantity) === 0) {
    return '';
  }
  return Decimal.div(lineTotal, quantity).toDecimalPlaces(LIMITS.decimalDigitCount).toFixed();
}
