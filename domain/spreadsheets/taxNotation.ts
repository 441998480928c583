import { type ColumnMapping, getFieldCell } from './columnMapping';
import type { LineItemField } from './lineItemFields';
import { getNumberKind, readNumber } from './numberCells';
import { type AmbiguousNumber, getCellText } from './sheet';
import type { Table } from './table';
import { Decimal, type DecimalString } from '../decimal';

/** A tax of 19% is `0.19` as a fraction and `19` as a percent. */
export const TAX_NOTATIONS = ['fraction', 'percent'] as const;
export type TaxNotation = (typeof TAX_NOTATIONS)[number];

export function convertToPercent(tax: DecimalString, notation: TaxNotation): DecimalString {
  return notation === 'fraction' ? Decimal.mul(tax, 100).toFixed() : tax;
}

/** Returns the first tax that is not zero, when all are below 1 and none has a percent sign. */
export function findAmbiguousTax(
  { rows }: Table,
  mapping: ColumnMapping<LineItemField>,
): AmbiguousNumber<TaxNotation> | null {
  let ambiguousTax: AmbiguousNumber<TaxNotation> | null = null;

  for (const row of rows) {
    const cell = getFieldCell(row, mapping, 'taxPercent');
    // A number below 1 has the same value under both decimal separators.
    const tax = readNumber(cell, '.') ?? '0';
    if (Number(tax) >= 1 || getNumberKind(cell) === 'percent') {
      return null;
    }
    if (Number(tax) > 0) {
      ambiguousTax ??= {
        rowNumber: row.rowNumber,
        text: getCellText(cell),
        values: { fraction: convertToPercent(tax, 'fraction'), percent: tax },
      };
    }
  }
  return ambiguousTax;
}
