import { sanitizeFileName } from '../fileName';

it.each([
  ['PO/26-27/0042.pdf', 'PO-26-27-0042.pdf'],
  ['../PO#1.pdf', '-.-PO-1.pdf'],
  ['発注 7.pdf', '発注 7.pdf'],
])('sanitizes %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
