import { type CellObject, CFB, read, SSF, type WorkSheet } from '@e965/xlsx';
import { Unzip, UnzipInflate } from 'fflate';

import type { Cell, Sheet, SheetRow } from './sheet';
import { SpreadsheetError } from './SpreadsheetError';
import { OVERFLOW_ROW_COUNT, SPREADSHEET_LIMITS } from './spreadsheetLimits';
import { unescapeCellText } from './textEscaping';
import { Decimal } from '../decimal';
import { BYTES_PER_MEGABYTE } from '../limits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const INFLATE_CHUNK_SIZE_BYTES = 16 * 1024;
/** The precision that spreadsheet programs display. Further digits are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Quoted and escaped characters of a number format. A percent sign among them does not scale the value. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_]./g;

export function isWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
}

/** Returns the visible sheets. */
export function parseWorkbook(bytes: Uint8Array): Sheet[] {
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE)) {
      checkUnpackedSize(bytes);
    } else {
      checkXlsVersion(bytes);
    }
    return readVisibleSheets(bytes, OVERFLOW_ROW_COUNT);
  } catch (error) {
    throw error instanceof SpreadsheetError ? error : new SpreadsheetError('unreadableWorkbook', { cause: error });
  }
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Excel 95 names its stream `Book`. It stores text in a legacy code page, which would be read garbled. */
function checkXlsVersion(bytes: Uint8Array): void {
  if (CFB.find(CFB.read(bytes, { type: 'array' }), '/Book')) {
    throw new SpreadsheetError('unreadableWorkbook');
  }
}

/** Counts the inflated bytes, because an archive can declare any size. */
function checkUnpackedSize(bytes: Uint8Array): void {
  let unpackedSizeBytes = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      // The workbook parser reports a damaged entry.
      unpackedSizeBytes += error ? 0 : chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += INFLATE_CHUNK_SIZE_BYTES) {
    archive.push(bytes.subarray(offset, offset + INFLATE_CHUNK_SIZE_BYTES));
    if (unpackedSizeBytes > SPREADSHEET_LIMITS.unpackedMegabytes * BYTES_PER_MEGABYTE) {
      throw new SpreadsheetError('unpackedTooLarge');
    }
  }
}

function readVisibleSheets(bytes: Uint8Array, maxRowCount?: number): Sheet[] {
  const workbook = read(bytes, {
    type: 'array',
    dense: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
    sheetRows: maxRowCount,
  });
  const visibleNames = workbook.SheetNames.filter((_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);
  const sheets = visibleNames.map((name) => ({ name, rows: convertRows(workbook.Sheets[name]) }));

  // `maxRowCount` counts empty rows too, so it can truncate a sheet that is within the row limit.
  const isTruncated = maxRowCount !== undefined && visibleNames.some((name) => workbook.Sheets[name]?.['!fullref']);
  const exceedsRowLimit = sheets.some(({ rows }) => rows.length >= OVERFLOW_ROW_COUNT);
  return isTruncated && !exceedsRowLimit ? readVisibleSheets(bytes) : sheets;
}

/** Gives every row the same number of cells, as a spreadsheet program does when it writes CSV. */
function convertRows(worksheet: WorkSheet | undefined): SheetRow[] {
  const sparseRows: CellObject[][] = worksheet?.['!data'] ?? [];
  const columnCount = sparseRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  if (columnCount > SPREADSHEET_LIMITS.columnCount) {
    throw new SpreadsheetError('tooManyColumns');
  }

  return sparseRows
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: Array.from({ length: columnCount }, (_cell, columnIndex) => convertCell(cells[columnIndex])),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function convertCell(cell: CellObject | undefined): Cell {
  if (!cell) {
    return '';
  }

  const displayedText = (cell.w ?? String(cell.v ?? '')).replace(/\r\n?/g, '\n').trim();
  const format = String(cell.z ?? 'General');
  if (cell.t !== 'n' || !Number.isFinite(cell.v) || SSF.is_date(format)) {
    return unescapeCellText(displayedText);
  }

  const isPercent = format.replace(FORMAT_LITERAL_PATTERN, '').includes('%');
  const value = new Decimal(Number(cell.v).toPrecision(SIGNIFICANT_DIGIT_COUNT)).times(isPercent ? 100 : 1).toFixed();
  // The General format abbreviates a long number, such as a phone number, with an exponent.
  return { text: format === 'General' ? value : displayedText, value };
}
