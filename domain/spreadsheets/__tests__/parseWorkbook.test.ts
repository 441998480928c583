import { zipSync } from 'fflate';

import { buildFormattedCell, buildWorkbook } from '@/test/buildWorkbook';
import { importContacts, importLineItems, reviewLineItemFile } from '@/test/importSpreadsheet';

import { parseWorkbook } from '../parseWorkbook';

const HEADER = ['Item', 'Qty', 'Price', 'VAT'];

function buildQuote(...rows) {
  return buildWorkbook({ Quote: [HEADER, ...rows] });
}

describe('cells', () => {
  it('keeps 15 significant digits', () => {
    const [lineItem] = importLineItems(buildQuote(['Tea', 0.1 + 0.2, 1234567.12345678]));

    expect(lineItem).toMatchObject({ quantity: '0.3', rate: '1234567.12345678' });
  });

  it.each([
    [0.19, '0%', '19'],
    [0.07, '0.00%', '7'],
    [0.055, '0%', '5.5'],
    [19, '0"%"', '19'],
    [19, '0\\%', '19'],
  ])('reads %s in the format %s as %s percent', (value, numberFormat, expectedPercent) => {
    const [lineItem] = importLineItems(buildQuote(['Tea', 1, 2, buildFormattedCell(value, numberFormat)]));

    expect(lineItem.taxPercent).toBe(expectedPercent);
  });

  it('reads the stored rate, not the rounded one that the format displays', () => {
    const [lineItem] = importLineItems(buildQuote(['Tea', 1, buildFormattedCell(0.0125, '"$"#,##0.00')]));

    expect(lineItem.rate).toBe('0.0125');
  });

  it('reads a numeric cell unchanged beside text with decimal commas', () => {
    expect(importLineItems(buildQuote(['Tea', 1.125, '2,50']))).toMatchObject([{ quantity: '1.125', rate: '2.5' }]);
  });

  it.each([
    ['a date', buildFormattedCell(46024, 'd-mmm')],
    ['an error', { t: 'e', v: 0x2a }],
  ])('skips a row whose quantity is %s', (_content, cell) => {
    const { skippedRows } = reviewLineItemFile(buildQuote([], ['Tea', cell, 2]));

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: { field: 'quantity', errorCode: 'numberInvalid' } }]);
  });

  it('keeps every digit of a numeric phone number and postal code', () => {
    const row = ['Alder Tea', 4915112345678, buildFormattedCell(2134, '00000')];

    const contacts = importContacts(buildWorkbook({ Vendors: [['Name', 'Phone', 'Zip'], row] }));

    expect(contacts).toMatchObject([{ phone: '4915112345678', address: '02134' }]);
  });
});

describe('sheets', () => {
  it('starts on the sheet that has known column names', () => {
    const workbook = buildWorkbook({ Tips: [['Read me'], ['Prices change']], Quote: [HEADER, ['Tea', 1, 2]] });

    expect(importLineItems(workbook)).toMatchObject([{ description: 'Tea' }]);
  });

  it('leaves out a hidden sheet', () => {
    const workbook = buildWorkbook({ Quote: [HEADER], Costs: [HEADER] }, { hiddenSheetName: 'Costs' });

    expect(parseWorkbook(workbook).map(({ name }) => name)).toEqual(['Quote']);
  });

  it('reads a row that follows more empty rows than the row limit', () => {
    const workbook = buildQuote(['Tea', 1, 2], ...Array(12_000).fill([]), ['Cups', 3, 4]);

    expect(importLineItems(workbook)).toMatchObject([{ description: 'Tea' }, { description: 'Cups' }]);
  });

  it('reads the older .xls format', () => {
    const workbook = buildWorkbook({ Quote: [HEADER, ['Thé 緑茶', 1, 2]] }, { bookType: 'biff8' });

    expect(importLineItems(workbook)).toMatchObject([{ description: 'Thé 緑茶' }]);
  });
});

describe('rejected workbooks', () => {
  it.each([
    ['unreadableWorkbook', 'a truncated file', () => buildQuote(['Tea', 1, 2]).subarray(0, 900)],
    ['unreadableWorkbook', 'another kind of archive', () => zipSync({ 'notes.txt': new Uint8Array(8) })],
    ['unreadableWorkbook', 'Excel 95', () => buildWorkbook({ Quote: [['Tea', 1, 2]] }, { bookType: 'biff5' })],
    ['unpackedTooLarge', '41 MB unpacked', () => zipSync({ 'sheet1.xml': new Uint8Array(41 * 1024 * 1024) })],
    ['tooManyRows', '12,000 rows', () => buildQuote(...Array(12_000).fill(['Tea', 1, 2]))],
    ['empty', 'an empty sheet', () => buildWorkbook({ Quote: [] })],
  ])('reports %s for %s', (code, _input, buildFile) => {
    expect(() => importLineItems(buildFile())).toThrow(expect.objectContaining({ code }));
  });
});
