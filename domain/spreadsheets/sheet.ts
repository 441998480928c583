import type { DecimalString } from '../decimal';

/** More than the two lines that a list row shows. */
const MAX_PREVIEW_LENGTH = 300;

/** A cell that a workbook stores as a number, so that its value depends on no decimal separator. */
interface NumericCell {
  /** As the workbook displays it, with the leading zeros of a postal code. */
  text: string;
  value: DecimalString;
}

export type Cell = string | NumericCell;

export interface SheetRow {
  /** As a spreadsheet program shows it: from 1, counting empty rows. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Empty for delimited text. */
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
}

/** A cell such as `1,250`, with its value under each reading. */
export interface AmbiguousNumber<Reading extends string> {
  rowNumber: number;
  text: string;
  values: Record<Reading, DecimalString>;
}

export function getCellText(cell: Cell = ''): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function listFilledTexts({ cells }: SheetRow): string[] {
  return cells.filter(Boolean).map(getCellText);
}

export function formatRowPreview(row: SheetRow): string {
  return listFilledTexts(row).join(' · ').slice(0, MAX_PREVIEW_LENGTH);
}
