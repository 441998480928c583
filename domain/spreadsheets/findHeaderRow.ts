import maxBy from 'lodash/maxBy';

import { type ColumnNamePatterns, isKnownColumnName } from './columnNames';
import { isNumberLike } from './numberCells';
import { listFilledTexts, type SheetRow } from './sheet';
import { HEADER_SEARCH_ROW_COUNT } from './spreadsheetLimits';

/** One known name can be a title or a value, such as "Vendor" or "unit". */
const MIN_HEADER_SCORE = 2;

/** Returns null when the table starts with its data. */
export function findHeaderRow(rows: SheetRow[], patterns: ColumnNamePatterns): SheetRow | null {
  return findKnownHeader(rows, patterns)?.row ?? findUnknownHeader(rows.slice(0, HEADER_SEARCH_ROW_COUNT), patterns);
}

/** Returns 0 when no row has enough known column names. */
export function scoreBestHeader(rows: SheetRow[], patterns: ColumnNamePatterns): number {
  return findKnownHeader(rows, patterns)?.score ?? 0;
}

function findKnownHeader(rows: SheetRow[], patterns: ColumnNamePatterns): { row: SheetRow; score: number } | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => {
    const texts = listFilledTexts(row);
    const knownNameCount = texts.filter((text) => isKnownColumnName(text, patterns)).length;
    return { row, score: knownNameCount - texts.filter(isDataText).length };
  });

  return maxBy(
    candidates.filter(({ score }) => score >= MIN_HEADER_SCORE),
    'score',
  );
}

/** A header in another language is the first wide row, when it holds only words and the rows below hold data. */
function findUnknownHeader(rows: SheetRow[], patterns: ColumnNamePatterns): SheetRow | null {
  const maxFilledCount = Math.max(...rows.map((row) => listFilledTexts(row).length));
  const wideRows = rows.filter((row) => listFilledTexts(row).length > maxFilledCount / 2);
  const firstDataIndex = wideRows.findIndex((row) => listFilledTexts(row).some(isDataText));
  const wordRows = firstDataIndex === -1 ? rows : wideRows.slice(0, firstDataIndex);

  const namedRow = wordRows.find((row) => listFilledTexts(row).some((text) => isKnownColumnName(text, patterns)));
  return namedRow ?? (firstDataIndex === -1 ? null : (wordRows[0] ?? null));
}

function isDataText(text: string): boolean {
  return isNumberLike(text) || /\S@\S|^[+(\d][\d ()./-]+$/.test(text);
}
