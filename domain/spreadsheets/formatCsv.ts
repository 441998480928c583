import Papa from 'papaparse';

import { escapeCellText } from './textEscaping';
import type { DecimalString } from '../decimal';
import { formatDecimalInput } from '../decimalInput';
import type { DecimalSeparator } from '../numberFormat';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvCell = string | { number: DecimalString };

/** Where the decimal separator is a comma, spreadsheet programs expect semicolons between the cells. */
export function formatCsv(rows: CsvCell[][], decimalSep: DecimalSeparator): string {
  const textRows = rows.map((cells) =>
    cells.map((cell) =>
      typeof cell === 'string' ? escapeCellText(cell) : formatDecimalInput(cell.number, decimalSep),
    ),
  );
  const csv = Papa.unparse(textRows, {
    delimiter: decimalSep === ',' ? ';' : ',',
    // LibreOffice splits at each of these by default, and the text after one could start a formula.
    quotes: (text: string) => /[,;\t]/.test(text) && !/^\d+,\d+$/.test(text),
  });

  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
