import { type Cell, getCellText } from './sheet';
import { isCurrencyCode } from '../currencies';
import { Decimal, type DecimalString } from '../decimal';
import { parseDecimal } from '../decimalInput';
import type { DecimalSeparator } from '../numberFormat';

/** The text before the number, the number, its exponent, and the text after it. */
const NUMBER_PARTS_PATTERN =
  /^((?:\p{L}\.|[^\p{Nd}.,−-])*)([-−]?[.,]?\p{Nd}(?:[\p{Nd}.,٫'’ ]*\p{Nd})?)(?:E([-+]?\d{1,2}))?(.*)$/iu;
const MAX_NUMBER_TEXT_LENGTH = 80;
/** A currency sign with an optional country prefix, as in `US$`, or a common abbreviation. */
const CURRENCY_SYMBOL_PATTERN = /^([A-Z]{0,3}\p{Sc}|(kr|zł|Kč|Ft|lei|Fr|R|Rs|Rp|RM|TL|руб|грн|円|元)\.?)$/iu;
const UNIT_PATTERN = /^(\p{L}[\p{L} .²³]*|m[23])$/u;

interface NumberParts {
  digits: string;
  exponent: string | undefined;
  /** The sign or word before the number. */
  prefix: string;
  /** The sign or word after the number. */
  suffix: string;
}

export type NumberKind = 'plain' | 'money' | 'percent' | 'withUnit';

/** Classifies a number by the sign or word beside it. Returns null for other text. */
export function getNumberKind(cell: Cell): NumberKind | null {
  const kind = classifyText(getCellText(cell));
  return typeof cell === 'string' || kind === 'money' || kind === 'percent' ? kind : 'plain';
}

export function isNumberLike(cell: Cell): boolean {
  const kind = getNumberKind(cell);
  return kind !== null && kind !== 'withUnit';
}

/** Returns `kg` for `2.5 kg`, and empty text for a cell that names no unit. */
export function getNumberUnit(cell: Cell): string {
  const text = getCellText(cell);
  return classifyText(text) === 'withUnit' ? (splitNumber(text)?.suffix ?? '') : '';
}

/** Ignores the sign or word beside the number. `decimalSep` decides only where both readings are valid. */
export function readNumber(cell: Cell, decimalSep: DecimalSeparator): DecimalString | null {
  if (typeof cell !== 'string') {
    return cell.value;
  }
  return parseNumberText(cell, decimalSep) ?? parseNumberText(cell, decimalSep === '.' ? ',' : '.');
}

/** Reads `text` with exactly this decimal separator. */
export function parseNumberText(text: string, decimalSep: DecimalSeparator): DecimalString | null {
  const parts = splitNumber(text);
  const value = parts && parseDecimal(parts.digits, decimalSep);
  return value && parts.exponent ? new Decimal(`${value}e${parts.exponent}`).toFixed() : value;
}

function splitNumber(text: string): NumberParts | null {
  const match = text.length <= MAX_NUMBER_TEXT_LENGTH && NUMBER_PARTS_PATTERN.exec(text.replace(/\s/g, ' '));
  if (!match) {
    return null;
  }

  const [, prefix = '', digits = '', exponent, suffix = ''] = match;
  return { digits, exponent, prefix: prefix.trim(), suffix: suffix.trim() };
}

function classifyText(text: string): NumberKind | null {
  const parts = splitNumber(text);
  if (!parts) {
    return null;
  }

  const affixes = [parts.prefix, parts.suffix].filter(Boolean);
  if (affixes.length === 0) {
    return 'plain';
  }
  if (affixes.every((affix) => /^[%％٪]$/.test(affix))) {
    return 'percent';
  }
  if (affixes.every((affix) => CURRENCY_SYMBOL_PATTERN.test(affix) || isCurrencyCode(affix))) {
    return 'money';
  }
  return parts.prefix === '' && UNIT_PATTERN.test(parts.suffix) ? 'withUnit' : null;
}
