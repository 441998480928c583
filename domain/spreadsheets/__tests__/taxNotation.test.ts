import { readLayout } from '@/test/importSpreadsheet';

import { LINE_ITEM_TARGET } from '../lineItemTarget';
import { findAmbiguousTax } from '../taxNotation';

function findInColumn(taxTexts) {
  const lines = ['Item;Price;Tax rate', ...taxTexts.map((text) => `Tea;4;${text}`)];
  const { table, mapping } = readLayout(lines.join('\n'), LINE_ITEM_TARGET);
  return findAmbiguousTax(table, mapping);
}

it('offers both readings when every tax is below 1', () => {
  expect(findInColumn(['0', '0,19'])).toEqual({
    rowNumber: 3,
    text: '0,19',
    values: { fraction: '19', percent: '0.19' },
  });
});

it.each([
  ['has a percent sign', ['0.25%']],
  ['is 1 or more', ['0.25', '18']],
  ['is zero throughout', ['0', '0.00']],
])('finds no ambiguity when a tax %s', (_condition, taxTexts) => {
  expect(findInColumn(taxTexts)).toBeNull();
});
