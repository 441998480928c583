import type { FontWeight, TextStyle } from '../page';
import glyphWidths from './glyphWidths.generated.json';

/** Widths are thousandths of the font size. */
const GLYPH_WIDTHS: Record<FontWeight, Record<string, number>> = glyphWidths;

/** Upper estimates for the characters that Inter lacks, which a system font draws. The first match applies. */
const FALLBACK_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\p{Nonspacing_Mark}\p{Format}]/u, 0],
  [/\p{Spacing_Mark}/u, 600],
  [/[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thai}]/u, 750],
  [/\p{Extended_Pictographic}/u, 1400],
];
const DEFAULT_FALLBACK_WIDTH = 1050;

export function measureText(text: string, { fontSize, fontWeight, letterSpacing = 0, isUppercase }: TextStyle): number {
  const widths = GLYPH_WIDTHS[fontWeight];

  let textWidth = 0;
  for (const character of isUppercase ? text.toUpperCase() : text) {
    textWidth += ((widths[character] ?? getFallbackWidth(character)) * fontSize) / 1000 + letterSpacing;
  }
  return textWidth;
}

function getFallbackWidth(character: string): number {
  return FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_FALLBACK_WIDTH;
}
