import { readLayout } from '@/test/importSpreadsheet';

import { assignColumn } from '../columnMapping';
import { LINE_ITEM_TARGET } from '../lineItemTarget';

function listFields({ table, mapping }) {
  return table.columns.map((column) => mapping.find((entry) => entry.column === column)?.field ?? null);
}

describe('mapping by column name', () => {
  it.each([
    [
      ' QTY ,ITEM,uom,Unit Price (USD),% VAT',
      '2,Tea,kg,4,7',
      ['quantity', 'description', 'unit', 'rate', 'taxPercent'],
    ],
    ['Item,Description,Units,Cost', '1,Tea,2,4', [null, 'description', 'quantity', 'rate']],
    ['Item #,Product,Rate,Amount', 'T-1,Tea,4,4', [null, 'description', 'rate', 'lineTotal']],
    ['Product/Service,Description,Rate', 'Tea,Loose leaf,4', ['description', 'description', 'rate']],
    ['Item,Price (incl. VAT),Price (excl. VAT)', 'Tea,4.8,4', ['description', null, 'rate']],
    ['Item,List price,Net price', 'Tea,5,4', ['description', null, 'rate']],
    ['Item,Qty per box,Price', 'Tea,24,4', ['description', null, 'rate']],
  ])('maps %s', (header, row, expectedFields) => {
    expect(listFields(readLayout(`${header}\n${row}`, LINE_ITEM_TARGET))).toEqual(expectedFields);
  });

  it.each([
    ['have a currency sign', 'Tea,2,10,$1.60'],
    ['are one share of each line', 'Tea,2,10,1.60\nCups,5,10,4.00'],
  ])('does not read tax values that %s as percents', (_evidence, rows) => {
    const layout = readLayout(`Item,Qty,Price,Tax\n${rows}`, LINE_ITEM_TARGET);

    expect(listFields(layout)).toEqual(['description', 'quantity', 'rate', null]);
  });
});

describe('mapping by content', () => {
  it.each([
    ['Green tea\t4.50', ['description', 'rate']],
    ['3\tGreen tea\t4.50', ['quantity', 'description', 'rate']],
    ['Green tea\t$4.50\t3', ['description', 'rate', 'quantity']],
    ['Green tea\t3 kg\t4.50', ['description', 'quantity', 'rate']],
    ['Green tea\t7%\t3\t4.50', ['description', 'taxPercent', 'quantity', 'rate']],
    ['Green tea\t3\t4.50\t13.50', ['description', 'quantity', 'rate', 'lineTotal']],
    ['1\tGreen tea\t3\t4.50\n2\tCups\t8\t0.20', [null, 'description', 'quantity', 'rate']],
    ['40211\tGreen tea\t3\t4.50\t13.50', [null, 'description', 'quantity', 'rate', 'lineTotal']],
    ['Service\t3\tunit\t40', ['description', 'quantity', 'unit', 'rate']],
  ])('maps %j', (text, expectedFields) => {
    expect(listFields(readLayout(text, LINE_ITEM_TARGET))).toEqual(expectedFields);
  });

  it('marks the mapping as inferred', () => {
    expect(readLayout('Green tea\t3\t4.50', LINE_ITEM_TARGET).isInferred).toBe(true);
  });
});

describe('assignColumn', () => {
  const { table, mapping } = readLayout('Item,Price,Extra\nTea,4,5', LINE_ITEM_TARGET);

  it.each([
    ['replaces the column of a single field', 2, 'rate', ['description', null, 'rate']],
    ['adds a column to a joined field', 2, 'description', ['description', 'rate', 'description']],
    ['excludes a column', 1, null, ['description', null, null]],
  ])('%s', (_behavior, columnIndex, field, expectedFields) => {
    const assignment = { column: table.columns[columnIndex], field };

    const nextMapping = assignColumn(mapping, assignment, LINE_ITEM_TARGET.joinedFields);

    expect(listFields({ table, mapping: nextMapping })).toEqual(expectedFields);
  });
});
