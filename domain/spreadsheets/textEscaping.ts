/** Text that a spreadsheet program evaluates or converts when it opens a CSV file. */
const CONVERTED_TEXT_PATTERNS = [
  // A formula
  /^[=+\-@\t\r]/,
  // Digits that a number would not keep: 00123, 4915112345678, 12E4
  /^(0\d+|\d{12,}|\d+e\d+)$/i,
  // A date: 3/4, 10-12
  /^\d{1,2}([-/]\d{1,4}){1,2}$/,
];

/** Prefixes an apostrophe where a spreadsheet program would not keep `text` as text. */
export function escapeCellText(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

/** The inverse of `escapeCellText`. */
export function unescapeCellText(text: string): string {
  return text.startsWith("'") && needsEscaping(text) ? text.slice(1) : text;
}

/** Ignores leading apostrophes, so that the user's own `'=` is escaped too and reads back unchanged. */
function needsEscaping(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(bareText));
}
