import { DOCUMENT_COLORS } from '../documentColors';
import { layoutColumns, layoutRule, positionBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { OrderContent } from '../order/OrderContent';
import type { Block, TextStyle } from '../page';
import { addLabel, getColumnWidth, layoutLetterhead, layoutPartyDetails } from './headerParts';
import { createTextStyles, type Template } from './Template';

const TEXT = createTextStyles(9.25);
const TITLE_STYLE: TextStyle = { ...TEXT.strong, fontSize: 24 };
const METADATA_STYLE: TextStyle = { ...TEXT.strong, fontSize: 11 };
const MARGIN = 42;
const TITLE_WIDTH = 200;
const COLUMN_GAP = 16;
const METADATA_COLUMN_COUNT = 4;
const BANNER_BOTTOM_PADDING = 20;
const ACCENT_STRIPE_HEIGHT = 7;

export const modernTemplate: Template = {
  layoutHeader,
  style: {
    margin: MARGIN,
    sectionGap: 18,
    text: TEXT,
    table: {
      fontSize: TEXT.body.fontSize,
      cellPaddingX: 7,
      cellPaddingY: 7.5,
      headerStyle: TEXT.label,
      headerRuleThickness: 1.4,
      rowRuleColor: DOCUMENT_COLORS.divider,
    },
    totals: { rowPaddingY: 3, fillColor: DOCUMENT_COLORS.accent },
  },
};

function layoutHeader(content: OrderContent, width: number): Block {
  const partyWidth = getColumnWidth(width, 2, COLUMN_GAP);
  const parties = content.addressees.map((party) =>
    addLabel(party.label, layoutPartyDetails(party, TEXT, partyWidth), TEXT),
  );

  return stackBlocks(
    [layoutBanner(content, width), parties.length > 0 ? layoutColumns(parties, COLUMN_GAP) : null],
    22,
  );
}

/** The tinted top of the first page. Its background extends over the page margins. */
export function layoutBanner(
  content: Pick<OrderContent, 'title' | 'logoUri' | 'sender' | 'metadata'>,
  width: number,
): Block {
  const letterheadWidth = width - TITLE_WIDTH - COLUMN_GAP;
  const letterhead = layoutLetterhead(content.sender, { fileUri: content.logoUri, side: 58 }, TEXT, letterheadWidth);
  const title = layoutText(content.title, TITLE_STYLE, TITLE_WIDTH, 'right');

  const entryWidth = getColumnWidth(width, METADATA_COLUMN_COUNT, COLUMN_GAP);
  const entries = content.metadata.map(({ label, text }) =>
    addLabel(label, layoutText(text, METADATA_STYLE, entryWidth), TEXT),
  );
  const foreground = stackBlocks(
    [layoutColumns([letterhead, title], COLUMN_GAP), layoutColumns(entries, COLUMN_GAP)],
    22,
  );

  const height = foreground.height + BANNER_BOTTOM_PADDING;
  const pageWidth = width + 2 * MARGIN;
  const background = stackBlocks([
    layoutRule(pageWidth, ACCENT_STRIPE_HEIGHT, DOCUMENT_COLORS.accent),
    layoutRule(pageWidth, MARGIN + height - ACCENT_STRIPE_HEIGHT, DOCUMENT_COLORS.accentSubtle),
  ]);

  return { width, height, elements: [positionBlock(background, -MARGIN, -MARGIN), ...foreground.elements] };
}
