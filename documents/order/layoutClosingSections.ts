import { layoutTotals } from './layoutTotals';
import type { LabeledText, OrderContent } from './OrderContent';
import { alignRight, layoutColumns, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { DocumentSection } from '../layout/paginateSections';
import type { Block } from '../page';
import type { TemplateStyle } from '../templates/Template';

const COLUMN_GAP = 24;
/** Remarks that would be narrower or taller than this beside the totals go under them, at full width. */
const MIN_SIDE_REMARKS_WIDTH = 180;
const MAX_SIDE_REMARKS_HEIGHT = 170;

interface Signatures {
  belowTotal: Block | null;
  atPageFoot: Block | null;
}

/** Lays out what follows the item table: the totals, which stay together, and the remarks. */
export function layoutClosingSections(
  content: OrderContent,
  signatures: Signatures,
  style: TemplateStyle,
  width: number,
): DocumentSection[] {
  const totals = layoutTotals(content, style);
  const signature = signatures.belowTotal && alignRight(signatures.belowTotal, totals.width);
  const totalsColumn = stackBlocks([totals, signature], style.sectionGap);
  const reservedHeight = signatures.atPageFoot ? signatures.atPageFoot.height + style.sectionGap : 0;

  const sideWidth = width - totalsColumn.width - COLUMN_GAP;
  if (sideWidth >= MIN_SIDE_REMARKS_WIDTH) {
    const sideRemarks = stackBlocks(
      content.remarks.map((remark) => layoutRemark(remark, style, sideWidth)),
      12,
    );
    if (sideRemarks.height <= MAX_SIDE_REMARKS_HEIGHT) {
      const columns = layoutColumns([{ ...sideRemarks, width: sideWidth }, totalsColumn], COLUMN_GAP);
      return [{ blocks: [columns], reservedHeight }];
    }
  }

  const sections: DocumentSection[] = [
    { blocks: [alignRight(totalsColumn, width)] },
    ...content.remarks.map((remark) => ({ blocks: [layoutRemark(remark, style, width)], canSplit: true })),
  ];
  return sections.map((section) => (section === sections.at(-1) ? { ...section, reservedHeight } : section));
}

function layoutRemark({ label, text }: LabeledText, style: TemplateStyle, width: number): Block {
  return stackBlocks([layoutText(label, style.text.label, width), layoutText(text, style.text.body, width)], 3);
}
