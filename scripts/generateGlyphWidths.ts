// Writes the advance widths of the document fonts, by which documents/ wraps text.
import { openSync } from 'fontkit';
import { writeFileSync } from 'node:fs';

import { DOCUMENT_FONT_PATHS } from '@/dev/sampleData/renderSampleHtml';

const OUTPUT_PATH = 'documents/text/glyphWidths.generated.json';

/** Returns the width of each character, in thousandths of the font size. */
function readGlyphWidths(fontPath: string): Record<string, number> {
  const font = openSync(fontPath);
  if ('fonts' in font) {
    throw new Error(`Expected a single font, not a collection: fontPath=${fontPath}`);
  }

  const entries = font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .map((codePoint) => [
      String.fromCodePoint(codePoint),
      Math.round((font.glyphForCodePoint(codePoint).advanceWidth * 1000) / font.unitsPerEm),
    ]);
  return Object.fromEntries(entries);
}

const glyphWidths = {
  regular: readGlyphWidths(DOCUMENT_FONT_PATHS.regular),
  semibold: readGlyphWidths(DOCUMENT_FONT_PATHS.semibold),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(glyphWidths)}\n`);
