type SpreadsheetErrorCode =
  | 'empty'
  | 'binary'
  | 'undecodable'
  | 'unreadableWorkbook'
  | 'unmatchedQuote'
  | 'tooLarge'
  | 'unpackedTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns';

/** A fault of the input that its user can correct. `code` selects the text that explains it. */
export class SpreadsheetError extends Error {
  readonly code: SpreadsheetErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: SpreadsheetErrorCode, { rowNumber, cause }: { rowNumber?: number; cause?: unknown } = {}) {
    super(`Spreadsheet rejected: code=${code}`, { cause });
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
