import type { z } from 'zod';

import { isNumberLike } from './numberCells';
import { getCellText, listFilledTexts, type SheetRow } from './sheet';
import type { Table } from './table';
import { type ValidationErrorCode, validationErrorCodeSchema } from '../validation';

const TOTAL_LABEL_PATTERN = /^((sub|grand|net|order)[ -]?)?(totals?|sum|summe|gesamt|totale|totaal):?$/i;
/** The time of printing, with which an accounting report ends. */
const REPORT_FOOTER_PATTERN = /\b20\d\d,? \d{1,2}:\d\d/;

type SkipReason<Field extends string> =
  | { type: 'summary' | 'repeatedHeader' | 'extraCells' | 'existing' | 'repeated' }
  | { type: 'invalid'; field: Field; errorCode: ValidationErrorCode };

export interface AcceptedRow<Value> {
  rowNumber: number;
  value: Value;
}

export interface SkippedRow<Field extends string> extends SheetRow {
  reason: SkipReason<Field>;
}

export interface RowReview<Value, Field extends string> {
  acceptedRows: AcceptedRow<Value>[];
  skippedRows: SkippedRow<Field>[];
}

export type RowResult<Value, Field extends string> = { value: Value } | { reason: SkipReason<Field> };

/** Puts every row of `table` in exactly one of the two lists. */
export function reviewRows<Value, Field extends string>(
  table: Table,
  readRow: (row: SheetRow) => RowResult<Value, Field>,
): RowReview<Value, Field> {
  const review: RowReview<Value, Field> = { acceptedRows: [], skippedRows: [] };

  for (const row of table.rows) {
    const reason = findStructuralReason(row, table);
    const result = reason ? { reason } : readRow(row);

    if ('reason' in result) {
      review.skippedRows.push({ ...row, reason: result.reason });
    } else {
      review.acceptedRows.push({ rowNumber: row.rowNumber, value: result.value });
    }
  }
  return review;
}

/** Reports the first field of `input` that `schema` rejects. */
export function validateRow<Value, Field extends string>(
  schema: z.ZodType<Value>,
  input: Record<Field, string>,
): RowResult<Value, Field> {
  const result = schema.safeParse(input);
  if (result.success) {
    return { value: result.data };
  }

  const [issue] = result.error.issues;
  // Zod types a path as property keys. The path of an object schema's issue starts with a key of its input.
  const field = issue?.path[0] as Field;
  return { reason: { type: 'invalid', field, errorCode: validationErrorCodeSchema.parse(issue?.message) } };
}

function findStructuralReason(row: SheetRow, { headerRow, maxCellCount }: Table): SkipReason<never> | null {
  if (isSummaryRow(row)) {
    return { type: 'summary' };
  }
  if (row.cells.slice(maxCellCount).some(Boolean)) {
    return { type: 'extraCells' };
  }
  if (headerRow?.cells.every((cell, index) => getCellText(cell) === getCellText(row.cells[index]))) {
    return { type: 'repeatedHeader' };
  }
  return null;
}

/** A record that is named "Total" has other text in its row, such as a unit or an email address. */
function isSummaryRow(row: SheetRow): boolean {
  const texts = listFilledTexts(row);
  const otherTexts = texts.filter((text) => !TOTAL_LABEL_PATTERN.test(text));

  const isTotal = otherTexts.length < texts.length && otherTexts.every(isNumberLike);
  return isTotal || texts.every((text) => REPORT_FOOTER_PATTERN.test(text));
}
