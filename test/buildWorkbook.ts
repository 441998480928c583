import { type BookType, type CellObject, utils, write } from '@e965/xlsx';

type WorkbookCell = string | number | CellObject | null;

interface WorkbookOptions {
  bookType?: BookType;
  hiddenSheetName?: string;
}

export function buildWorkbook(
  rowsBySheetName: Record<string, WorkbookCell[][]>,
  { bookType = 'xlsx', hiddenSheetName }: WorkbookOptions = {},
): Buffer {
  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), sheetName);
  }
  if (hiddenSheetName) {
    utils.book_set_sheet_visibility(workbook, hiddenSheetName, 1);
  }

  return Buffer.from(write(workbook, { type: 'array', bookType, compression: true }));
}

export function buildFormattedCell(value: number, numberFormat: string): CellObject {
  return { t: 'n', v: value, z: numberFormat };
}
