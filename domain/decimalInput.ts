import { Decimal, type DecimalString } from './decimal';
import type { DecimalSeparator } from './numberFormat';

export type DecimalInputResult =
  | { status: 'valid'; value: DecimalString }
  | { status: 'ambiguous'; candidates: DecimalString[] }
  | { status: 'invalid' };

const INTEGER_PATTERNS = [
  /^\d*$/,
  // Thousands grouping: 1,234,567
  /^[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/,
  // Indian grouping: 12,34,567
  /^[1-9]\d?(,\d{2})+,\d{3}$/,
];

/** Arabic-Indic and Persian digits, which the decimal keypad enters in those regions. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Accepts comma and point whatever `decimalSep` is, because a phone's decimal keypad offers only one. */
export function parseDecimalInput(text: string, decimalSep: DecimalSeparator): DecimalInputResult {
  const preferredValue = parseDecimal(text, decimalSep);
  const alternativeValue = parseDecimal(text, decimalSep === '.' ? ',' : '.');

  const hasTwoReadings = preferredValue !== null && alternativeValue !== null && preferredValue !== alternativeValue;
  if (hasTwoReadings && !text.includes(decimalSep)) {
    return { status: 'ambiguous', candidates: [alternativeValue, preferredValue] };
  }

  const value = preferredValue ?? alternativeValue;
  return value === null ? { status: 'invalid' } : { status: 'valid', value };
}

/** Reads `text` with exactly this decimal separator. Returns null when it is no number under that reading. */
export function parseDecimal(text: string, decimalSep: DecimalSeparator): DecimalString | null {
  const normalizedText = normalizeDigits(text).replace(ARABIC_DECIMAL_SEPARATOR, decimalSep).trim();
  const unsignedText = normalizedText.replace(/^[-−]/, '');
  const [integerPart = '', fractionPart = '', ...extraParts] = unsignedText.split(decimalSep);

  const isValid =
    /\d/.test(unsignedText) &&
    extraParts.length === 0 &&
    INTEGER_PATTERNS.some((pattern) => pattern.test(integerPart)) &&
    /^\d*$/.test(fractionPart);
  if (!isValid) {
    return null;
  }

  const sign = unsignedText === normalizedText ? '' : '-';
  return new Decimal(`${sign}0${integerPart.replace(/\D/g, '')}.${fractionPart}0`).toFixed();
}

/** Returns editable text that `parseDecimalInput` reads back as `value`. */
export function formatDecimalInput(value: DecimalString, decimalSep: DecimalSeparator): string {
  return value.replace('.', decimalSep);
}

function normalizeDigits(text: string): string {
  // In both Arabic ranges, the last hexadecimal digit of the code point is the digit's value.
  return text.normalize('NFKC').replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}
