import type { Block, TextAlignment, TextElement, TextStyle } from '../page';
import { wrapParagraph } from '../text/wrapParagraph';

const LINE_HEIGHT_RATIO = 1.5;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u2028\u2029]/;
/** Matches when the first letter is Hebrew or Arabic, or belongs to a script encoded between them. */
const RIGHT_TO_LEFT_PATTERN = /^\P{Letter}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Wraps `text` to `width` and keeps its line breaks. */
export function layoutText(text: string, style: TextStyle, width: number, alignment: TextAlignment = 'left'): Block {
  const lineHeight = style.fontSize * LINE_HEIGHT_RATIO;
  const elements: TextElement[] = [];
  let y = 0;

  for (const rawParagraph of (style.isUppercase ? text.toUpperCase() : text).split(LINE_BREAK_PATTERN)) {
    const paragraph = rawParagraph.replace(/\p{Control}/gu, ' ');
    const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(paragraph);

    for (const line of wrapParagraph(paragraph, style, width)) {
      if (line !== '') {
        elements.push({
          type: 'text',
          x: 0,
          y,
          width,
          height: lineHeight,
          text: line,
          style,
          alignment,
          isRightToLeft,
        });
      }
      y += lineHeight;
    }
  }

  return { width, height: y, elements };
}
