import { getNumberKind, parseNumberText } from './numberCells';
import type { AmbiguousNumber } from './sheet';
import type { Column, Table } from './table';
import type { DecimalSeparator } from '../numberFormat';

export type SeparatorDetection =
  | { decimalSep: DecimalSeparator; ambiguousNumber: null }
  | { decimalSep: null; ambiguousNumber: AmbiguousNumber<DecimalSeparator> };

/**
 * Decides from the numbers that have only one reading, such as `2,5`. Outside `numberColumns` only money counts,
 * because `1.2` there can be a position or a code.
 */
export function detectDecimalSeparator({ rows, columns }: Table, numberColumns: Column[]): SeparatorDetection {
  const provenSeparators = new Set<DecimalSeparator>();
  let ambiguousNumber: AmbiguousNumber<DecimalSeparator> | undefined;

  for (const column of columns) {
    const isNumberColumn = numberColumns.includes(column);
    if (!isNumberColumn && !column.sampleCells.every((cell) => getNumberKind(cell) === 'money')) {
      continue;
    }

    for (const { rowNumber, cells } of rows) {
      const text = cells[column.index];
      if (typeof text !== 'string' || !/[.,]/.test(text) || !getNumberKind(text)) {
        continue;
      }

      const pointValue = parseNumberText(text, '.');
      const commaValue = parseNumberText(text, ',');
      if ((pointValue === null) !== (commaValue === null)) {
        provenSeparators.add(pointValue === null ? ',' : '.');
      } else if (isNumberColumn && pointValue && commaValue && pointValue !== commaValue) {
        ambiguousNumber ??= { rowNumber, text, values: { '.': pointValue, ',': commaValue } };
      }
    }
  }

  if (ambiguousNumber && provenSeparators.size !== 1) {
    return { decimalSep: null, ambiguousNumber };
  }
  return { decimalSep: provenSeparators.has(',') ? ',' : '.', ambiguousNumber: null };
}
