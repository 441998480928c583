import { DOCUMENT_COLORS } from '../documentColors';
import type { OrderContent } from './OrderContent';
import { layoutImage, layoutRule, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import { type Block, BORDER_WIDTH, type Size } from '../page';
import type { TemplateStyle } from '../templates/Template';

const IMAGE_SIZE: Size = { width: 150, height: 44 };

export function layoutSignature(
  { fileUri, label }: NonNullable<OrderContent['signature']>,
  style: TemplateStyle,
): Block {
  return stackBlocks(
    [
      layoutImage(fileUri, IMAGE_SIZE),
      layoutRule(IMAGE_SIZE.width, BORDER_WIDTH, DOCUMENT_COLORS.ink),
      layoutText(label, style.text.footnote, IMAGE_SIZE.width, 'center'),
    ],
    4,
  );
}
