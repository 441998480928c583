import { DOCUMENT_COLORS } from '../documentColors';
import { layoutColumns, layoutRectangle, stackBlocks } from '../layout/blocks';
import type { DocumentSection } from '../layout/paginateSections';
import type { Block } from '../page';
import type { ReportContext } from './ReportContext';
import { layoutTable } from '../table/layoutTable';
import type { TableColumn } from '../table/Table';

const BAR_SIZE = { width: 90, height: 6 };
const BAR_GAP = 10;
/** The first rows stay together, so that a ranking does not start with one row at the foot of a page. */
const LEADING_ROW_COUNT = 5;

type RankingCells = [name: string, detail: string, amount: string];

interface Ranking {
  heading: Block;
  headers: RankingCells;
  entries: { cells: RankingCells; fraction: number }[];
}

/** A numbered table with a bar beside each row. */
export function layoutRanking(
  { heading, headers, entries }: Ranking,
  { labels, style, width }: ReportContext,
): DocumentSection {
  const [nameHeader, detailHeader, amountHeader] = headers;
  const columns: TableColumn[] = [
    { header: labels.lineNumber, kind: 'index' },
    { header: nameHeader, kind: 'text' },
    { header: detailHeader, kind: 'number' },
    { header: amountHeader, kind: 'amount' },
  ];
  const rows = entries.map(({ cells }, index) => [String(index + 1), ...cells]);
  const table = layoutTable({ columns, rows }, style.table, width - BAR_SIZE.width - BAR_GAP);

  const rowBlocks = table.rows.map((row, index) =>
    layoutColumns([row, layoutBar(entries[index]?.fraction ?? 0)], BAR_GAP, 'middle'),
  );

  return {
    repeatedHeader: stackBlocks([heading, table.header], 4),
    blocks: [stackBlocks(rowBlocks.slice(0, LEADING_ROW_COUNT)), ...rowBlocks.slice(LEADING_ROW_COUNT)],
  };
}

function layoutBar(fraction: number): Block {
  const cornerRadius = BAR_SIZE.height / 2;
  const track = layoutRectangle(BAR_SIZE, { fillColor: DOCUMENT_COLORS.shade, cornerRadius });
  const fill = layoutRectangle(
    { ...BAR_SIZE, width: BAR_SIZE.width * fraction },
    { fillColor: DOCUMENT_COLORS.accent, cornerRadius },
  );

  return { ...track, elements: [...track.elements, ...fill.elements] };
}
