import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import maxBy from 'lodash/maxBy';

import type { ColumnNamePatterns } from './columnNames';
import { findHeaderRow, scoreBestHeader } from './findHeaderRow';
import { type Delimiter, DELIMITERS, parseDelimitedText } from './parseDelimitedText';
import { isWorkbook, parseWorkbook } from './parseWorkbook';
import type { Sheet, SheetRow } from './sheet';
import { SpreadsheetError } from './SpreadsheetError';
import { HEADER_SEARCH_ROW_COUNT, OVERFLOW_ROW_COUNT, SPREADSHEET_LIMITS } from './spreadsheetLimits';
import { findUsualCellCount, listRowsBelow } from './table';
import { BYTES_PER_MEGABYTE } from '../limits';

const REPLACEMENT_CHARACTER = '\uFFFD';
const DELIMITER_SAMPLE_LENGTH = 50_000;

export interface Spreadsheet {
  /** The sheets that have rows below their header. */
  sheets: Sheet[];
  /** The sheet with the most known column names. */
  defaultSheet: Sheet;
}

/** Reads a workbook or delimited text, whatever the file's extension. Throws a `SpreadsheetError`. */
export function readSpreadsheetBytes(bytes: Uint8Array, patterns: ColumnNamePatterns): Spreadsheet {
  checkSpreadsheetSize(bytes.length);
  if (isWorkbook(bytes)) {
    return createSpreadsheet(parseWorkbook(bytes), patterns);
  }

  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.includes('\0')) {
    throw new SpreadsheetError('binary');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new SpreadsheetError('undecodable');
  }
  return readSpreadsheetText(text, patterns);
}

/** Reads CSV or copied cells. Throws a `SpreadsheetError`. */
export function readSpreadsheetText(text: string, patterns: ColumnNamePatterns): Spreadsheet {
  checkSpreadsheetSize(text.length);

  const { rows, malformedRowNumber } = parseDelimitedText(text, chooseDelimiter(text, patterns), OVERFLOW_ROW_COUNT);
  if (malformedRowNumber) {
    throw new SpreadsheetError('unmatchedQuote', { rowNumber: malformedRowNumber });
  }
  if (rows.some(({ cells }) => cells.length > SPREADSHEET_LIMITS.columnCount)) {
    throw new SpreadsheetError('tooManyColumns');
  }
  return createSpreadsheet([{ name: '', rows }], patterns);
}

export function checkSpreadsheetSize(sizeBytes: number): void {
  if (sizeBytes > SPREADSHEET_LIMITS.megabytes * BYTES_PER_MEGABYTE) {
    throw new SpreadsheetError('tooLarge');
  }
}

/**
 * Prefers the delimiter that reveals a header, and otherwise the one that splits the most rows evenly.
 * Title rows and decimal commas mislead Papa Parse's own detection.
 */
function chooseDelimiter(text: string, patterns: ColumnNamePatterns): Delimiter {
  const candidates = DELIMITERS.map((delimiter) => {
    const { rows } = parseDelimitedText(text.slice(0, DELIMITER_SAMPLE_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT);
    return { delimiter, score: scoreBestHeader(rows, patterns) * HEADER_SEARCH_ROW_COUNT + countEvenRows(rows) };
  });

  return maxBy(candidates, 'score')?.delimiter ?? ',';
}

function countEvenRows(rows: SheetRow[]): number {
  const cellCount = findUsualCellCount(rows);
  const evenRowCount = rows.filter(({ cells }) => cells.length === cellCount).length;

  // A comma in a few rows of a single column, as in "Alder Tea, Inc.", is no delimiter.
  const isTable = cellCount > 2 || (cellCount === 2 && evenRowCount >= rows.length / 2);
  return isTable ? evenRowCount : 0;
}

function createSpreadsheet(allSheets: Sheet[], patterns: ColumnNamePatterns): Spreadsheet {
  const dataRowCounts = allSheets.map(({ rows }) => listRowsBelow(rows, findHeaderRow(rows, patterns)).length);
  if (dataRowCounts.some((rowCount) => rowCount > SPREADSHEET_LIMITS.rowCount)) {
    throw new SpreadsheetError('tooManyRows');
  }

  const sheets = allSheets.filter((_sheet, index) => dataRowCounts[index] !== 0);
  const defaultSheet = maxBy(sheets, ({ rows }) => scoreBestHeader(rows, patterns));
  if (!defaultSheet) {
    throw new SpreadsheetError('empty');
  }
  return { sheets, defaultSheet };
}
