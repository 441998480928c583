import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';

import { type ColumnMapping, createMapping } from './columnMapping';
import type { LineItemField } from './lineItemFields';
import { getNumberKind, isNumberLike, type NumberKind, readNumber } from './numberCells';
import { getCellText } from './sheet';
import { type Column, matchesMostCells, type Table } from './table';
import { DECIMAL_SEPARATORS, roundAmount } from '../numberFormat';
import { calculateLineTotal } from '../totals';

const SAMPLE_ROW_COUNT = 20;
const ARTICLE_NUMBER_PATTERN = /^\d{5,}$/;

/** Maps columns by their content. Numbers without a sign are read in the order quantity, rate, tax. */
export function inferLineItemMapping(table: Table): ColumnMapping<LineItemField> {
  const [numberColumns, textColumns] = partition(table.columns, (column) => matchesMostCells(column, isNumberLike));
  const description = maxBy(textColumns, ({ sampleCells }) => meanBy(sampleCells, (cell) => getCellText(cell).length));
  const otherTextColumns = textColumns.filter((column) => column !== description);
  const quantityWithUnit = findColumnOfKind(otherTextColumns, 'withUnit');
  const markedTax = findColumnOfKind(numberColumns, 'percent');

  const unmarkedColumns = numberColumns.filter((column) => column !== markedTax);
  const candidates = startsWithIdentifier(table, unmarkedColumns) ? unmarkedColumns.slice(1) : unmarkedColumns;
  const rateIndex = quantityWithUnit || candidates.length === 1 ? 0 : 1;
  const rate = findColumnOfKind(candidates, 'money') ?? candidates[rateIndex];
  const quantity = quantityWithUnit ?? candidates.find((column) => column !== rate && !hasKind(column, 'money'));

  const remainingColumns = candidates.filter((column) => column !== rate && column !== quantity);
  const lineTotal = quantity && rate && remainingColumns.find((column) => isProduct(table, [quantity, rate, column]));

  return createMapping([
    ['description', description],
    ['quantity', quantity],
    ['unit', otherTextColumns.find((column) => column !== quantityWithUnit && isUnitColumn(column))],
    ['rate', rate],
    ['taxPercent', markedTax ?? remainingColumns.find((column) => column !== lineTotal && hasKind(column, 'plain'))],
    ['lineTotal', lineTotal],
  ]);
}

function hasKind(column: Column, kind: NumberKind): boolean {
  return matchesMostCells(column, (cell) => getNumberKind(cell) === kind);
}

function findColumnOfKind(columns: Column[], kind: NumberKind): Column | undefined {
  return columns.find((column) => hasKind(column, kind));
}

/** Reports whether the first of three or more number columns holds positions or article numbers. */
function startsWithIdentifier(table: Table, [first, second, third]: Column[]): boolean {
  if (first?.index !== 0 || !second || !third || isProduct(table, [first, second, third])) {
    return false;
  }

  const texts = first.sampleCells.map(getCellText);
  const isSequence = texts.length > 1 && texts.every((text, index) => text === String(index + 1));
  return isSequence || texts.every((text) => ARTICLE_NUMBER_PATTERN.test(text));
}

function isUnitColumn(column: Column): boolean {
  return matchesMostCells(column, (cell) => /^\D{1,10}[23]?$/.test(getCellText(cell)));
}

/** Reports whether the third column is the first times the second in most rows that have all three. */
function isProduct({ rows }: Table, columns: [Column, Column, Column]): boolean {
  return DECIMAL_SEPARATORS.some((decimalSep) => {
    const results = rows.slice(0, SAMPLE_ROW_COUNT).flatMap(({ cells }) => {
      const [quantity, rate, product] = columns.map(({ index }) => readNumber(cells[index] ?? '', decimalSep));
      return quantity && rate && product
        ? [roundAmount(calculateLineTotal({ quantity, rate })) === roundAmount(product)]
        : [];
    });
    return results.filter(Boolean).length > results.length / 2;
  });
}
