export const SPREADSHEET_LIMITS = {
  megabytes: 5,
  unpackedMegabytes: 40,
  rowCount: 10_000,
  columnCount: 500,
} as const;

/** The header is searched for in this many rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** A sheet with this many rows exceeds the row limit wherever its header is, so a parser can stop there. */
export const OVERFLOW_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + SPREADSHEET_LIMITS.rowCount + 1;
