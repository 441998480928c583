import { weakMapMemoize } from 'reselect';

import { DOCUMENT_COLORS } from '../documentColors';
import {
  addBackground,
  layoutColumns,
  layoutRectangle,
  layoutRule,
  padBlock,
  positionBlock,
  stackBlocks,
} from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import { type Block, BORDER_WIDTH } from '../page';
import { type ColumnLayout, measureColumns } from './measureColumns';
import type { Table, TableRow, TableStyle } from './Table';

/** Rows are memoized by identity: pass the same `columns` and row arrays for the parts that did not change. */
export function layoutTable(table: Table, style: TableStyle, width: number): { header: Block; rows: Block[] } {
  const columns = measureColumns(table, style, width);

  return {
    header: layoutHeaderRow(
      table.columns.map((column) => column.header),
      columns,
      style,
    ),
    rows: table.rows.map((row, rowIndex) => layoutBodyRow(row, columns, style, rowIndex % 2 === 1)),
  };
}

function layoutHeaderRow(headers: TableRow, columns: ColumnLayout[], style: TableStyle): Block {
  const { headerFillColor, headerRuleThickness } = style;
  const cells = layoutCells(headers, columns, style, 'headerStyle');

  return stackBlocks([
    headerFillColor ? addBackground(cells, { fillColor: headerFillColor }) : cells,
    headerRuleThickness ? layoutRule(cells.width, headerRuleThickness, DOCUMENT_COLORS.ink) : null,
  ]);
}

const layoutBodyRow = weakMapMemoize(
  (row: TableRow, columns: ColumnLayout[], style: TableStyle, isStriped: boolean): Block => {
    const { stripeColor, rowRuleColor, columnRuleColor } = style;
    const cells = layoutCells(row, columns, style, 'cellStyle');

    const block = stackBlocks([
      isStriped && stripeColor ? addBackground(cells, { fillColor: stripeColor }) : cells,
      rowRuleColor ? layoutRule(cells.width, BORDER_WIDTH, rowRuleColor) : null,
    ]);
    return columnRuleColor ? addColumnRules(block, columns, style) : block;
  },
);

function layoutCells(
  row: TableRow,
  columns: ColumnLayout[],
  style: TableStyle,
  styleKey: 'headerStyle' | 'cellStyle',
): Block {
  const cells = columns.map((column, index) =>
    layoutText(row[index] ?? '', column[styleKey], column.width, column.alignment),
  );
  return padBlock(layoutColumns(cells, 2 * style.cellPaddingX), style.cellPaddingX, style.cellPaddingY);
}

function addColumnRules(row: Block, columns: ColumnLayout[], style: TableStyle): Block {
  const rule = layoutRectangle({ width: BORDER_WIDTH, height: row.height }, { fillColor: style.columnRuleColor });
  const rules = [positionBlock(rule, 0, 0)];

  let columnEnd = 0;
  for (const column of columns) {
    columnEnd += column.width + 2 * style.cellPaddingX;
    rules.push(positionBlock(rule, columnEnd - BORDER_WIDTH, 0));
  }
  return { ...row, elements: [...row.elements, ...rules] };
}
