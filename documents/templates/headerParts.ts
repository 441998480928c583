import type { StoredFileUri } from '@/domain/storedFile';

import type { TextStyles } from './Template';
import { layoutColumns, layoutImage, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { LabeledText, Party } from '../order/OrderContent';
import type { Block, TextStyle } from '../page';
import { measureText } from '../text/measureText';

const LABEL_GAP = 8;
const LOGO_GAP = 11;

/** Returns the width at which `layoutLabeledRow` does not wrap. */
export function measureLabeledRow({ label, text }: LabeledText, style: TextStyle): number {
  return measureText(label, style) + measureText(text, style) + 2 * LABEL_GAP;
}

/** The label at the left edge and its text at the right edge. */
export function layoutLabeledRow(
  { label, text }: LabeledText,
  labelStyle: TextStyle,
  textStyle: TextStyle,
  width: number,
): Block {
  const labelWidth = measureText(label, labelStyle) + LABEL_GAP;
  return layoutColumns([
    layoutText(label, labelStyle, labelWidth),
    layoutText(text, textStyle, width - labelWidth, 'right'),
  ]);
}

export function layoutMetadataRows(metadata: LabeledText[], text: TextStyles, width: number): Block {
  return stackBlocks(metadata.map((entry) => layoutLabeledRow(entry, text.muted, text.strong, width)));
}

/** The logo, where there is one, beside the name and the details of the business. */
export function layoutLetterhead(
  { name, detailLines }: Pick<Party, 'name' | 'detailLines'>,
  logo: { fileUri: StoredFileUri | null; side: number },
  text: TextStyles,
  width: number,
): Block {
  const logoBlock = logo.fileUri ? layoutImage(logo.fileUri, { width: logo.side, height: logo.side }) : null;
  const textWidth = logoBlock ? width - logo.side - LOGO_GAP : width;
  const details = detailLines.map((line) => layoutText(line, text.muted, textWidth));
  const textBlock = stackBlocks([layoutText(name, text.heading, textWidth), ...details]);

  return layoutColumns([logoBlock, textBlock], LOGO_GAP, textBlock.height < logo.side ? 'middle' : 'top');
}

export function layoutPartyDetails({ name, detailLines }: Party, text: TextStyles, width: number): Block {
  return stackBlocks([
    layoutText(name, text.strong, width),
    ...detailLines.map((line) => layoutText(line, text.body, width)),
  ]);
}

export function addLabel(label: string, block: Block, text: TextStyles): Block {
  return stackBlocks([layoutText(label, text.label, block.width), block], 3);
}

export function getColumnWidth(totalWidth: number, columnCount: number, gap: number): number {
  return (totalWidth - gap * (columnCount - 1)) / columnCount;
}
