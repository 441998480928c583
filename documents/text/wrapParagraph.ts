import { LineBreaker } from 'linebreak';

import type { TextStyle } from '../page';
import { measureText } from './measureText';

/** A character with its combining marks, its emoji modifiers and the characters joined to it. */
const CLUSTER_PATTERN = /.(?:\p{Mark}|\p{Emoji_Modifier}|\u200D.?)*/gsu;

/** Breaks where Unicode allows it, and inside a word only when the word is wider than `maxWidth`. */
export function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const fitsOnOneLine = (text: string): boolean => measureText(text.trimEnd(), style) <= maxWidth;
  if (fitsOnOneLine(paragraph)) {
    return [paragraph.trimEnd()];
  }

  const segments = splitWords(paragraph).flatMap((word) =>
    fitsOnOneLine(word) ? word : (word.match(CLUSTER_PATTERN) ?? []),
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  for (const segment of segments) {
    if (line !== '' && lineWidth + measureText(segment.trimEnd(), style) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment, style);
  }

  return [...lines, line.trimEnd()];
}

/** Each word keeps its trailing spaces. */
function splitWords(paragraph: string): string[] {
  const breaker = new LineBreaker(paragraph);
  const words: string[] = [];

  let startIndex = 0;
  for (let opportunity = breaker.nextBreak(); opportunity; opportunity = breaker.nextBreak()) {
    words.push(paragraph.slice(startIndex, opportunity.position));
    startIndex = opportunity.position;
  }
  return words;
}
