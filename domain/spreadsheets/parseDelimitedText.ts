import Papa from 'papaparse';

import type { SheetRow } from './sheet';
import { unescapeCellText } from './textEscaping';

/** From the least to the most likely to occur inside a cell. */
export const DELIMITERS = ['\t', ';', ','] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** A first line that tells Excel the delimiter. Excel does not count it as a row. */
const DELIMITER_DIRECTIVE_PATTERN = /^sep=.\n/i;

interface ParsedText {
  rows: SheetRow[];
  /** The first row with an unmatched quotation mark, which merges the cells after it. */
  malformedRowNumber?: number;
}

/** Stops after `maxRowCount` rows that are not empty. */
export function parseDelimitedText(text: string, delimiter: Delimiter, maxRowCount: number): ParsedText {
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(DELIMITER_DIRECTIVE_PATTERN, '');
  const result = collectRows(removeSpacesBeforeQuotes(normalizedText, delimiter), { delimiter }, maxRowCount);

  // Copied cells keep their quotation marks unescaped, as in `"Best" beans`. `fastMode` reads them literally.
  return result.malformedRowNumber && delimiter === '\t'
    ? collectRows(normalizedText, { delimiter, fastMode: true }, maxRowCount)
    : result;
}

function collectRows(
  text: string,
  config: Pick<Papa.ParseConfig, 'delimiter' | 'fastMode'>,
  maxRowCount: number,
): ParsedText {
  const result: ParsedText = { rows: [] };
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    ...config,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cellText) => unescapeCellText(cellText.trim()));

      if (errors.length > 0) {
        result.malformedRowNumber ??= rowNumber;
      }
      if (cells.some(Boolean)) {
        result.rows.push({ rowNumber, cells });
      }
      if (result.rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return result;
}

/** Papa Parse recognizes a quoted cell only directly after the delimiter, and people type `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: Delimiter): string {
  return text.replace(new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}
