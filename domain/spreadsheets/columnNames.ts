import { isCurrencyCode } from '../currencies';
import { createSearchKey } from '../textKeys';

/** Each pattern matches a key from `createColumnKey`. An earlier entry is the better source of its field. */
export type ColumnNamePatterns<Field extends string = string> = [field: Field, pattern: RegExp][];

/** Bounds the time spent on a long cell that is tested as a column name. */
const MAX_NAME_LENGTH = 100;
/** A remark in brackets, unless it changes what a price means, as "(incl. VAT)" and "(per 100)" do. */
const REMARK_PATTERN = /[([](?!INC|GROSS)[^\d()[\]]*[)\]]/g;

/** Keeps letters, digits and a percent sign: "Unit price (USD)" gives `UNITPRICE`, and "% VAT" gives `VAT%`. */
export function createColumnKey(columnName: string): string {
  const words = createSearchKey(columnName.slice(0, MAX_NAME_LENGTH))
    .replace(REMARK_PATTERN, ' ')
    .replace('#', 'NO')
    .split(/[^\p{Letter}\d]+/u);

  return words.filter((word) => !isCurrencyCode(word)).join('') + (columnName.includes('%') ? '%' : '');
}

export function isKnownColumnName(columnName: string, patterns: ColumnNamePatterns): boolean {
  const columnKey = createColumnKey(columnName);
  return patterns.some(([, pattern]) => pattern.test(columnKey));
}
