import { readLayout, reviewLineItemFile } from '@/test/importSpreadsheet';

import { LINE_ITEM_TARGET } from '../lineItemTarget';
import { findForeignCurrency, findUnusedTaxColumn, listMismatchedRowNumbers } from '../lineItemWarnings';

it('lists a row whose line total matches neither before nor after tax', () => {
  const text = 'Item,Qty,Price,Tax %,Total\nNet,1.5,3.33,10,5.00\nGross,2,10,10,22\nDiscounted,2,10,10,18';
  const { table, mapping } = readLayout(text, LINE_ITEM_TARGET);

  expect(listMismatchedRowNumbers(table, mapping, reviewLineItemFile(text).acceptedRows, '.')).toEqual([4]);
});

it.each([
  ['Item,Price\nTea,€4', '€'],
  ['Item,Price (EUR)\nTea,4', 'EUR'],
  ['Item,Price,Currency\nTea,4,GBP', 'GBP'],
  ['Item,Price (USD)\nTea,$4', undefined],
])('finds the currency other than USD in %j', (text, expectedMark) => {
  const { table, mapping } = readLayout(text, LINE_ITEM_TARGET);

  expect(findForeignCurrency(table, mapping, 'USD')).toBe(expectedMark);
});

it.each([
  ['Item,Price,Tax amount\nTea,4,0.32', 'Tax amount'],
  ['Item,Price,Tax amount,Tax %\nTea,4,0.32,8', undefined],
])('finds the tax column that leaves the items untaxed in %j', (text, expectedName) => {
  const { table, mapping } = readLayout(text, LINE_ITEM_TARGET);

  expect(findUnusedTaxColumn(table, mapping)?.name).toBe(expectedName);
});
