import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { createColumnKey } from './columnNames';
import { type Cell, getCellText, type SheetRow } from './sheet';

const SAMPLE_CELL_COUNT = 50;

export interface Column {
  index: number;
  /** Empty when the column has no header cell. */
  name: string;
  /** `name` as `createColumnKey` normalizes it. */
  key: string;
  /** The first cells that are not empty. */
  sampleCells: Cell[];
}

export interface Table {
  headerRow: SheetRow | null;
  /** The rows below the header. */
  rows: SheetRow[];
  /** Without the columns that have no values. */
  columns: Column[];
  /** A row with more cells has an unquoted delimiter, which shifts its values. */
  maxCellCount: number;
}

export function createTable(sheetRows: SheetRow[], headerRow: SheetRow | null): Table {
  const rows = listRowsBelow(sheetRows, headerRow);
  const maxCellCount = headerRow?.cells.length ?? findUsualCellCount(rows);

  const columns = range(maxCellCount).map((index) => {
    const name = getCellText(headerRow?.cells[index]);
    const sampleRows = rows.filter(({ cells }) => cells[index]).slice(0, SAMPLE_CELL_COUNT);
    return { index, name, key: createColumnKey(name), sampleCells: sampleRows.map(({ cells }) => cells[index] ?? '') };
  });

  return { headerRow, rows, maxCellCount, columns: columns.filter(({ sampleCells }) => sampleCells.length > 0) };
}

export function listRowsBelow(rows: SheetRow[], headerRow: SheetRow | null): SheetRow[] {
  return headerRow ? rows.filter(({ rowNumber }) => rowNumber > headerRow.rowNumber) : rows;
}

/** Returns the most frequent cell count among the rows that have several cells, and the larger one in a tie. */
export function findUsualCellCount(rows: SheetRow[]): number {
  const splitRows = rows.filter(({ cells }) => cells.length > 1);
  const groupsFromWidest = Object.values(groupBy(splitRows, ({ cells }) => cells.length)).reverse();
  return maxBy(groupsFromWidest, 'length')?.[0]?.cells.length ?? 1;
}

/** Tolerates stray cells, such as a title or a total. */
export function matchesMostCells({ sampleCells }: Column, isMatch: (cell: Cell) => boolean): boolean {
  return sampleCells.filter(isMatch).length > sampleCells.length / 2;
}
