import { weakMapMemoize } from 'reselect';

import { DOCUMENT_COLORS } from '../documentColors';
import type { TextAlignment, TextStyle } from '../page';
import type { ColumnKind, Table, TableColumn, TableRow, TableStyle } from './Table';
import { measureText } from '../text/measureText';

const MIN_TEXT_COLUMN_SHARE = 0.3;
/** A cell such as `12 boxes of 500` wraps at this width, unless its number alone is wider. */
const MAX_WRAPPING_CELL_WIDTH = 84;
/** Widths round up to this step, so that most edits leave the columns, and with them the other rows, unchanged. */
const WIDTH_STEP = 6;

export interface ColumnLayout {
  /** Without the cell padding. */
  width: number;
  alignment: TextAlignment;
  cellStyle: TextStyle;
  headerStyle: TextStyle;
}

/** Sizes the columns to their content. Equal widths give the identical array, by which rows are memoized. */
export function measureColumns({ columns, rows }: Table, style: TableStyle, tableWidth: number): ColumnLayout[] {
  const cellWidthsByRow = rows.map((row) => measureCells(row, columns, style));

  const contentWidths = columns.map(({ header, kind }, columnIndex) => {
    if (kind === 'text') {
      return 0;
    }
    const cellWidths = cellWidthsByRow.map((widths) => widths[columnIndex] ?? 0);
    const maxWidth = Math.max(measureText(header, style.headerStyle), ...cellWidths);
    return (Math.floor(maxWidth / WIDTH_STEP) + 1) * WIDTH_STEP;
  });

  return fitColumns(columns, style, tableWidth, ...contentWidths);
}

const measureCells = weakMapMemoize((row: TableRow, columns: TableColumn[], style: TableStyle): number[] =>
  columns.map(({ kind }, columnIndex) => {
    const text = kind === 'text' ? '' : (row[columnIndex] ?? '');
    const cellStyle = createCellStyle(kind, style.fontSize);
    const textWidth = measureText(text, cellStyle);
    if (textWidth <= MAX_WRAPPING_CELL_WIDTH) {
      return textWidth;
    }

    const [numberText = ''] = text.split(' ');
    return Math.max(measureText(numberText, cellStyle), MAX_WRAPPING_CELL_WIDTH);
  }),
);

/** Shrinks the other columns and their font when the text column would get less than its share. */
const fitColumns = weakMapMemoize(
  (columns: TableColumn[], style: TableStyle, tableWidth: number, ...contentWidths: number[]): ColumnLayout[] => {
    const availableWidth = tableWidth - columns.length * 2 * style.cellPaddingX;
    const requestedWidth = contentWidths.reduce((sum, width) => sum + width, 0);
    const numberScale = Math.min(1, (availableWidth - tableWidth * MIN_TEXT_COLUMN_SHARE) / requestedWidth);

    return columns.map(({ kind }, columnIndex) => {
      const scale = kind === 'text' ? 1 : numberScale;
      return {
        width:
          kind === 'text' ? availableWidth - requestedWidth * numberScale : (contentWidths[columnIndex] ?? 0) * scale,
        alignment: kind === 'text' || kind === 'index' ? 'left' : 'right',
        cellStyle: createCellStyle(kind, style.fontSize * scale),
        headerStyle: scaleTextStyle(style.headerStyle, scale),
      };
    });
  },
);

function createCellStyle(kind: ColumnKind, fontSize: number): TextStyle {
  return {
    fontSize,
    fontWeight: kind === 'amount' ? 'semibold' : 'regular',
    color: kind === 'index' ? DOCUMENT_COLORS.muted : DOCUMENT_COLORS.ink,
  };
}

function scaleTextStyle(style: TextStyle, scale: number): TextStyle {
  return { ...style, fontSize: style.fontSize * scale, letterSpacing: (style.letterSpacing ?? 0) * scale };
}
