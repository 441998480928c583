import { DOCUMENT_COLORS } from '../documentColors';
import { addBackground, layoutRule, padBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { Block, TextStyle } from '../page';
import type { LabeledText, OrderContent } from './OrderContent';
import { layoutLabeledRow, measureLabeledRow } from '../templates/headerParts';
import type { TemplateStyle } from '../templates/Template';

const MIN_ROW_WIDTH = 186;
const TOTAL_CORNER_RADIUS = 7;

export function layoutTotals({ summaryRows, total, roundingNote }: OrderContent, style: TemplateStyle): Block {
  const { text, totals, table } = style;
  const rowWidth = Math.max(
    MIN_ROW_WIDTH,
    ...[...summaryRows, total].map((row) => measureLabeledRow(row, text.heading)),
  );

  const layoutRow = (row: LabeledText, labelStyle: TextStyle, textStyle: TextStyle, paddingY: number): Block =>
    padBlock(layoutLabeledRow(row, labelStyle, textStyle, rowWidth), table.cellPaddingX, paddingY);

  const totalRow = layoutRow(total, text.heading, text.heading, table.cellPaddingY);
  const emphasizedTotal = totals.fillColor
    ? addBackground(totalRow, { fillColor: totals.fillColor, cornerRadius: TOTAL_CORNER_RADIUS })
    : stackBlocks([
        layoutRule(totalRow.width, 1, DOCUMENT_COLORS.ink),
        totalRow,
        totals.hasClosingRule ? layoutRule(totalRow.width, 2, DOCUMENT_COLORS.ink) : null,
      ]);

  return stackBlocks(
    [
      stackBlocks(summaryRows.map((row) => layoutRow(row, text.muted, text.body, totals.rowPaddingY))),
      emphasizedTotal,
      roundingNote ? layoutText(roundingNote, text.footnote, totalRow.width, 'right') : null,
    ],
    3,
  );
}
