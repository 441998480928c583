import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {
  type ColumnMapping,
  findFieldColumn,
  getFieldCell,
  hasAnyField,
  type ImportTarget,
  mapColumnsByName,
} from './columnMapping';
import { inferLineItemMapping } from './inferLineItemMapping';
import {
  LINE_ITEM_FIELDS,
  LINE_ITEM_NAME_PATTERNS,
  type LineItemField,
  UNQUALIFIED_TAX_PATTERN,
} from './lineItemFields';
import { getNumberKind, isNumberLike, readNumber } from './numberCells';
import { matchesMostCells, type Table } from './table';

const TAX_SAMPLE_ROW_COUNT = 50;
/** The range of sales tax and VAT rates. */
const MIN_TAX_SHARE = 0.02;
const MAX_TAX_SHARE = 0.3;

export const LINE_ITEM_TARGET: ImportTarget<LineItemField> = {
  fields: LINE_ITEM_FIELDS,
  joinedFields: ['description'],
  namePatterns: LINE_ITEM_NAME_PATTERNS,
  mapNamedColumns,
  inferMapping: inferLineItemMapping,
  findMissingField,
};

function findMissingField(mapping: ColumnMapping<LineItemField>): LineItemField | null {
  if (!hasAnyField(mapping, 'description')) {
    return 'description';
  }
  return hasAnyField(mapping, 'rate', 'lineTotal') ? null : 'rate';
}

function mapNamedColumns(table: Table): ColumnMapping<LineItemField> {
  // "Units" names a quantity when it holds numbers.
  const matches: ColumnMapping<LineItemField> = mapColumnsByName(table, LINE_ITEM_NAME_PATTERNS).map(
    ({ column, field }) => ({
      column,
      field: column.key === 'UNITS' && matchesMostCells(column, isNumberLike) ? 'quantity' : field,
    }),
  );
  const descriptions = matches.filter(({ field }) => field === 'description');
  // Beside a "Description", an "Item" that holds numbers is the position of the line.
  const joinedDescriptions = descriptions.filter(
    ({ column }, index) => index === 0 || !matchesMostCells(column, isNumberLike),
  );

  const mapping = [
    ...sortBy(joinedDescriptions, ({ column }) => column.index),
    ...uniqBy(matches, 'field').filter(({ field }) => field !== 'description'),
  ];
  return hasTaxAmounts(table, mapping) ? mapping.filter(({ field }) => field !== 'taxPercent') : mapping;
}

/** Percents repeat from line to line. Amounts differ, and their share of the line total repeats instead. */
function hasTaxAmounts({ rows }: Table, mapping: ColumnMapping<LineItemField>): boolean {
  const column = findFieldColumn(mapping, 'taxPercent');
  const kinds = column?.sampleCells.map(getNumberKind) ?? [];
  if (!column || !UNQUALIFIED_TAX_PATTERN.test(column.key) || kinds.includes('percent')) {
    return false;
  }

  const samples = rows
    .slice(0, TAX_SAMPLE_ROW_COUNT)
    .map((row) => {
      const readField = (field: LineItemField): number => Number(readNumber(getFieldCell(row, mapping, field), '.'));
      const tax = readField('taxPercent');
      const share = tax / (readField('quantity') * readField('rate'));
      // An amount is rounded to the cent, so only the first digits of its share repeat.
      return { tax, share: Number(share.toPrecision(2)) };
    })
    .filter(({ share }) => share >= MIN_TAX_SHARE && share <= MAX_TAX_SHARE);

  return kinds.includes('money') || uniqBy(samples, 'share').length < uniqBy(samples, 'tax').length;
}
