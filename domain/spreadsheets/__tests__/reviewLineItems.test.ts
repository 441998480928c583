import { importLineItems, readLayout, reviewLineItemFile } from '@/test/importSpreadsheet';

import { LINE_ITEM_TARGET } from '../lineItemTarget';
import { detectLineItemSeparator } from '../reviewLineItems';

describe('numbers', () => {
  it.each([
    ['$1,249.50', '1249.5'],
    ['1.249,50 €', '1249.5'],
    ['1\u00A0249,50\u00A0kr', '1249.5'],
    ["CHF 1'249.50", '1249.5'],
    ['Rs. 1,24,950.00', '124950'],
    ['US$ .5', '0.5'],
    ['1.25E-02', '0.0125'],
    ['４８', '48'],
  ])('reads the rate %s as %s', (text, expectedRate) => {
    expect(importLineItems(`Item;Qty;Price\nTea;1;${text}`)).toMatchObject([{ rate: expectedRate }]);
  });

  it.each(['n/a', '#REF!', 'from 5', '5 per 100', '5-6', '(5.00)', '-$5', '5%', '5k', '1.2.3'])(
    'skips a row with the rate %s',
    (text) => {
      const { skippedRows } = reviewLineItemFile(`Item;Qty;Price\nTea;1;${text}`);

      expect(skippedRows).toMatchObject([{ rowNumber: 2, reason: { field: 'rate', errorCode: 'numberInvalid' } }]);
    },
  );

  it('takes the unit from beside the quantity', () => {
    expect(importLineItems('Item,Qty,Price\nSand,2.5 t,48')).toMatchObject([{ quantity: '2.5', unit: 't' }]);
  });

  it('skips a row whose quantity names another unit than its unit cell', () => {
    const { skippedRows } = reviewLineItemFile('Item,Qty,Unit,Price\nEggs,2 dozen,pcs,0.3');

    expect(skippedRows).toMatchObject([{ reason: { field: 'quantity', errorCode: 'numberInvalid' } }]);
  });

  it('derives the rate from the line total when no column holds it', () => {
    expect(importLineItems('Item,Qty,Total\nSand,4,50')).toMatchObject([{ quantity: '4', rate: '12.5' }]);
  });
});

describe('decimal separator', () => {
  function detectSeparator(text) {
    const { table, mapping } = readLayout(text, LINE_ITEM_TARGET);
    return detectLineItemSeparator(table, mapping);
  }

  it.each([
    ['another row', 'Item;Qty;Price\nCups;2.000;1\nTea;1;4,50', ','],
    ['the line total', 'Item;Qty;Price;Total\nTea;1.125;2;2.25', '.'],
    ['money in an unmapped column', 'Item;Qty;Price;Deposit\nCups;2.000;1;0,25 €', ','],
  ])('is decided by %s', (_evidence, text, expectedSeparator) => {
    expect(detectSeparator(text).decimalSep).toBe(expectedSeparator);
  });

  it.each([
    ['no other number decides it', 'Item;Qty;Price\nCups;1,250;2'],
    ['the other numbers disagree', 'Item;Qty;Price\nCups;1,250;2.5\nTea;1;4,50'],
    ['only a position has a point', 'Pos;Item;Qty;Price\n1.1;Cups;1,250;2'],
  ])('is left to the user when %s', (_condition, text) => {
    expect(detectSeparator(text)).toEqual({
      decimalSep: null,
      ambiguousNumber: { rowNumber: 2, text: '1,250', values: { '.': '1250', ',': '1.25' } },
    });
  });
});

describe('skipped rows', () => {
  it.each([
    ['Total,3,,9', { type: 'summary' }],
    ['Item,Qty,Unit,Price', { type: 'repeatedHeader' }],
    ['Sand,2,t,48,50', { type: 'extraCells' }],
    [',2,t,48', { type: 'invalid', field: 'description', errorCode: 'descriptionRequired' }],
    ['Sand,,t,48', { type: 'invalid', field: 'quantity', errorCode: 'numberRequired' }],
    ['Sand,0,t,48', { type: 'invalid', field: 'quantity', errorCode: 'quantityNotPositive' }],
    ['Rebate,1,,-5', { type: 'invalid', field: 'rate', errorCode: 'numberNegative' }],
  ])('lists the row %s with its number and reason', (row, reason) => {
    const { skippedRows } = reviewLineItemFile(`Item,Qty,Unit,Price\nTea,3,kg,9\n\n${row}`);

    expect(skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
  });

  it('keeps an item that is named Total', () => {
    expect(importLineItems('Item,Qty,Unit,Price\nTotal,3,can,9')).toMatchObject([{ description: 'Total' }]);
  });
});
