import { DOCUMENT_COLORS } from '../documentColors';
import { addBackground, addBorder, layoutColumns, layoutRule, padBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { OrderContent, Party } from '../order/OrderContent';
import type { Block, TextStyle } from '../page';
import { getColumnWidth, layoutLetterhead, layoutMetadataRows, layoutPartyDetails } from './headerParts';
import { createTextStyles, type Template } from './Template';

const TEXT = createTextStyles(9.25);
const TITLE_STYLE: TextStyle = { ...TEXT.strong, fontSize: 17, letterSpacing: 1, isUppercase: true };
const BOX_LABEL_STYLE: TextStyle = { ...TEXT.label, color: DOCUMENT_COLORS.ink };
const TITLE_COLUMN_WIDTH = 176;
const COLUMN_GAP = 16;
const BOX_PADDING = 10;

export const classicTemplate: Template = {
  layoutHeader,
  style: {
    margin: 42,
    sectionGap: 18,
    text: TEXT,
    table: {
      fontSize: TEXT.body.fontSize,
      cellPaddingX: 7,
      cellPaddingY: 7,
      headerStyle: { ...TEXT.label, color: DOCUMENT_COLORS.paper },
      headerFillColor: DOCUMENT_COLORS.ink,
      rowRuleColor: DOCUMENT_COLORS.border,
      columnRuleColor: DOCUMENT_COLORS.border,
    },
    totals: { rowPaddingY: 3, hasClosingRule: true },
  },
};

function layoutHeader(content: OrderContent, width: number): Block {
  const letterheadWidth = width - TITLE_COLUMN_WIDTH - COLUMN_GAP;
  const letterhead = layoutLetterhead(content.sender, { fileUri: content.logoUri, side: 58 }, TEXT, letterheadWidth);
  const titleColumn = stackBlocks([
    layoutText(content.title, TITLE_STYLE, TITLE_COLUMN_WIDTH, 'right'),
    layoutMetadataRows(content.metadata, TEXT, TITLE_COLUMN_WIDTH),
  ]);
  const rule = layoutRule(width, 0.8, DOCUMENT_COLORS.ink);

  return stackBlocks(
    [
      layoutColumns([letterhead, titleColumn], COLUMN_GAP),
      stackBlocks([rule, rule], 1.2),
      layoutAddresseeBoxes(content.addressees, width),
    ],
    17,
  );
}

function layoutAddresseeBoxes(addressees: Party[], width: number): Block | null {
  if (addressees.length === 0) {
    return null;
  }

  const textWidth = getColumnWidth(width, addressees.length, COLUMN_GAP) - 2 * BOX_PADDING;
  const boxes = addressees.map((party) => {
    const label = padBlock(layoutText(party.label, BOX_LABEL_STYLE, textWidth), BOX_PADDING, 6);
    const details = padBlock(layoutPartyDetails(party, TEXT, textWidth), BOX_PADDING, 8);
    return stackBlocks([addBackground(label, { fillColor: DOCUMENT_COLORS.shade }), details]);
  });

  const height = Math.max(...boxes.map((box) => box.height));
  return layoutColumns(
    boxes.map((box) => addBorder({ ...box, height }, DOCUMENT_COLORS.border)),
    COLUMN_GAP,
  );
}
