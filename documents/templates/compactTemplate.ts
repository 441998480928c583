import { DOCUMENT_COLORS } from '../documentColors';
import { layoutColumns, layoutRule, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { OrderContent } from '../order/OrderContent';
import type { Block } from '../page';
import { addLabel, getColumnWidth, layoutLetterhead, layoutMetadataRows, layoutPartyDetails } from './headerParts';
import { createTextStyles, type Template } from './Template';

const TEXT = createTextStyles(8.25);
const METADATA_WIDTH = 110;
const COLUMN_GAP = 12;

export const compactTemplate: Template = {
  layoutHeader,
  style: {
    margin: 30,
    sectionGap: 10,
    text: TEXT,
    table: {
      fontSize: TEXT.body.fontSize,
      cellPaddingX: 6,
      cellPaddingY: 3,
      headerStyle: { ...TEXT.label, color: DOCUMENT_COLORS.ink },
      headerFillColor: DOCUMENT_COLORS.divider,
      headerRuleThickness: 0.7,
      stripeColor: DOCUMENT_COLORS.shade,
    },
    totals: { rowPaddingY: 1.2 },
  },
};

function layoutHeader(content: OrderContent, width: number): Block {
  const leftWidth = width - METADATA_WIDTH - COLUMN_GAP;
  const businessName = { name: content.sender.name, detailLines: [] };
  const letterhead = layoutLetterhead(businessName, { fileUri: content.logoUri, side: 27 }, TEXT, leftWidth);
  const title = layoutText(content.title, TEXT.heading, METADATA_WIDTH, 'right');

  return stackBlocks(
    [
      layoutColumns([letterhead, title], COLUMN_GAP, 'middle'),
      layoutRule(width, 1.4, DOCUMENT_COLORS.ink),
      layoutColumns(
        [layoutParties(content, leftWidth), layoutMetadataRows(content.metadata, TEXT, METADATA_WIDTH)],
        COLUMN_GAP,
      ),
    ],
    8,
  );
}

function layoutParties({ sender, addressees }: OrderContent, width: number): Block {
  const hasSenderDetails = sender.detailLines.length > 0;
  const columnWidth = getColumnWidth(width, addressees.length + Number(hasSenderDetails), COLUMN_GAP);

  const columns = [
    hasSenderDetails
      ? addLabel(sender.label, layoutText(sender.detailLines.join('\n'), TEXT.body, columnWidth), TEXT)
      : null,
    ...addressees.map((party) => addLabel(party.label, layoutPartyDetails(party, TEXT, columnWidth), TEXT)),
  ];
  return { ...layoutColumns(columns, COLUMN_GAP), width };
}
