import { DOCUMENT_COLORS } from '../documentColors';
import type { Block, Page, Size, TextStyle } from '../page';
import { layoutColumns, positionBlock } from './blocks';
import { layoutText } from './layoutText';
import { measureText } from '../text/measureText';

const FOOTER_STYLE: TextStyle = { fontSize: 7.5, fontWeight: 'regular', color: DOCUMENT_COLORS.muted };
const PAGE_NUMBER_WIDTH = 90;
/** Both are measured from the bottom edge of the page. */
const CONTENT_BOTTOM_OFFSET = 54;
const FOOTER_TOP_OFFSET = 38;

export interface PageFooter {
  businessName: string;
  /** Identifies the document, such as the order number. */
  reference: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}

export function getContentSize(pageSize: Size, margin: number): Size {
  return { width: pageSize.width - 2 * margin, height: pageSize.height - margin - CONTENT_BOTTOM_OFFSET };
}

/** Puts each content block on a page, inside the margins and above the footer. */
export function assemblePages(contents: Block[], pageSize: Size, margin: number, footer: PageFooter): Page[] {
  const captionWidth = getContentSize(pageSize, margin).width - PAGE_NUMBER_WIDTH;
  const fullCaption = `${footer.businessName} · ${footer.reference}`;
  const captionText = measureText(fullCaption, FOOTER_STYLE) <= captionWidth ? fullCaption : footer.reference;
  const caption = layoutText(captionText, FOOTER_STYLE, captionWidth);

  return contents.map((content, pageIndex) => {
    const pageNumberText = footer.formatPageNumber(pageIndex + 1, contents.length);
    const footerBlock = layoutColumns([caption, layoutText(pageNumberText, FOOTER_STYLE, PAGE_NUMBER_WIDTH, 'right')]);

    return {
      ...pageSize,
      elements: [
        positionBlock(content, margin, margin),
        positionBlock(footerBlock, margin, pageSize.height - FOOTER_TOP_OFFSET),
      ],
    };
  });
}
