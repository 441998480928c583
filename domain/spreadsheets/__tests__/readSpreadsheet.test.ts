import { importLineItems } from '@/test/importSpreadsheet';

import { LINE_ITEM_NAME_PATTERNS } from '../lineItemFields';
import { readSpreadsheetBytes } from '../readSpreadsheet';

const EXPECTED_LINE_ITEMS = [
  { description: 'Crème, fraîche', quantity: '1500', unit: 'g', rate: '0.025', taxPercent: '7' },
  { description: 'Tray 12"', quantity: '2.5', unit: 'box', rate: '1040.5', taxPercent: '19' },
];
const COMMA_LINES = ['Item,Qty,Unit,Price,Tax %', '"Crème, fraîche",1500,g,0.025,7', '"Tray 12""",2.5,box,1040.5,19'];
const SEMICOLON_LINES = ['Crème, fraîche;1.500;g;0,025 €;7 %', 'Tray 12";2,5;box;1.040,50 €;19 %'];
const TAB_TEXT = 'Crème, fraîche\t1500\tg\t0.025\t7\nTray 12"\t2.5\tbox\t1040.5\t19';

function readRows(content) {
  return readSpreadsheetBytes(Buffer.from(content), LINE_ITEM_NAME_PATTERNS).defaultSheet.rows;
}

describe('delimited text', () => {
  it.each([
    ['commas', COMMA_LINES.join('\n')],
    ['a byte order mark and CRLF', `\uFEFF${COMMA_LINES.join('\r\n')}\r\n`],
    ['CR line ends', COMMA_LINES.join('\r')],
    ['empty rows', `\n${COMMA_LINES.join('\n,,,,\n  \n')}\n\n`],
    ['title rows', ['Quote 17; draft', 'Date:,2027-01-04', '', ...COMMA_LINES].join('\n')],
    ['semicolons and decimal commas', ['Item;Qty;Unit;Price;VAT', ...SEMICOLON_LINES].join('\n')],
    ['semicolons and no header', SEMICOLON_LINES.join('\n')],
    ['a delimiter directive', ['sep=;', ...SEMICOLON_LINES].join('\n')],
    ['a header in another language', ['Angebot', 'Artikel;Menge;Einheit;Preis;MwSt', ...SEMICOLON_LINES].join('\n')],
    ['tabs and no header', TAB_TEXT],
    ['UTF-16', Buffer.from(`\uFEFF${TAB_TEXT}`, 'utf16le')],
  ])('reads the same lines from a file with %s', (_form, content) => {
    expect(importLineItems(content)).toEqual(EXPECTED_LINE_ITEMS);
  });

  it('numbers rows as a spreadsheet program does', () => {
    const rows = readRows('Item,Price\n\n"Two\nlines",1\nTea,2');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 3, 4]);
  });

  it('reads a quoted cell after a delimiter and a space', () => {
    expect(readRows('Price, Item\n4, "Tea, green"')[1].cells).toEqual(['4', 'Tea, green']);
  });

  it('keeps the quotation marks that start a copied cell', () => {
    const rows = readRows('"Best" beans\t2\t5\nTea\t1\t4');

    expect(rows.map(({ cells }) => cells[0])).toEqual(['"Best" beans', 'Tea']);
  });
});

describe('rejected input', () => {
  it.each([
    ['empty', 'no bytes', ''],
    ['empty', 'only a header', 'Item,Qty,Price\n'],
    ['binary', 'an image', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 0x0d])],
    ['undecodable', 'Windows-1252', Buffer.from('Crème,1,2', 'latin1')],
    ['tooLarge', 'one byte over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    ['tooManyRows', '10,001 rows', `Item,Price\n${'Tea,1\n'.repeat(10_001)}`],
    ['tooManyColumns', '501 columns', `Tea${',1'.repeat(500)}`],
  ])('reports %s for %s', (code, _input, content) => {
    expect(() => readRows(content)).toThrow(expect.objectContaining({ code }));
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(() => readRows('Item,Price\nTea,1\n"Cups,2\nLids,3')).toThrow(
      expect.objectContaining({ code: 'unmatchedQuote', rowNumber: 3 }),
    );
  });

  it('counts neither the title nor the header toward the row limit', () => {
    expect(readRows(`Price list\nItem,Price\n${'Tea,1\n'.repeat(10_000)}`)).toHaveLength(10_002);
  });
});
