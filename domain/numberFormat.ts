import { type CurrencyCode, getCurrencySymbol } from './currencies';
import { Decimal, type DecimalString } from './decimal';

export const CURRENCY_FORMATS = ['symbol_before', 'symbol_after', 'code_before'] as const;
export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface NumberFormat {
  currencyFormat: (typeof CURRENCY_FORMATS)[number];
  decimalSep: DecimalSeparator;
}

const AMOUNT_DECIMAL_COUNT = 2;
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';

const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** Rounds half-up to the decimals that an amount displays. */
export function roundAmount(amount: DecimalString): DecimalString {
  // Rounding before `toFixed` drops the sign of a value that rounds to zero.
  return new Decimal(amount).toDecimalPlaces(AMOUNT_DECIMAL_COUNT).toFixed(AMOUNT_DECIMAL_COUNT);
}

export function formatAmount(amount: DecimalString, currency: CurrencyCode, format: NumberFormat): string {
  return formatMoney(roundAmount(amount), currency, format);
}

/** Abbreviates the amount for a chart label, as in `$5.9k`. */
export function formatCompactAmount(amount: DecimalString, currency: CurrencyCode, format: NumberFormat): string {
  let value = new Decimal(amount);
  let suffixIndex = 0;
  while (value.round().gte(1000) && suffixIndex < COMPACT_SUFFIXES.length - 1) {
    value = value.div(1000);
    suffixIndex += 1;
  }

  const roundedValue = value.toDecimalPlaces(suffixIndex > 0 && value.lt(100) ? 1 : 0);
  return formatMoney(roundedValue.toFixed(), currency, format, COMPACT_SUFFIXES[suffixIndex]);
}

/** Shows every decimal of `rate`, and at least two. */
export function formatRate(rate: DecimalString, currency: CurrencyCode, format: NumberFormat): string {
  const value = new Decimal(rate);
  return formatMoney(value.toFixed(Math.max(AMOUNT_DECIMAL_COUNT, value.decimalPlaces())), currency, format);
}

/** Groups thousands and drops trailing zeros. */
export function formatNumber(value: DecimalString | number, decimalSep: DecimalSeparator): string {
  return applySeparators(new Decimal(value).toFixed(), decimalSep);
}

export function formatQuantity(quantity: DecimalString, unit: string, decimalSep: DecimalSeparator): string {
  return `${formatNumber(quantity, decimalSep)} ${unit}`.trim();
}

export function formatPercent(percent: DecimalString | number, decimalSep: DecimalSeparator): string {
  return `${formatNumber(percent, decimalSep)}%`;
}

function formatMoney(value: DecimalString, currency: CurrencyCode, format: NumberFormat, suffix = ''): string {
  const sign = value.startsWith('-') ? MINUS_SIGN : '';
  const digits = applySeparators(value.replace('-', ''), format.decimalSep) + suffix;
  const symbol = format.currencyFormat === 'code_before' ? currency : getCurrencySymbol(currency);

  if (format.currencyFormat === 'symbol_after') {
    return `${sign}${digits}${NO_BREAK_SPACE}${symbol}`;
  }

  const isAbbreviation = symbol.length > 1 && !symbol.endsWith('$');
  return `${sign}${symbol}${isAbbreviation ? NO_BREAK_SPACE : ''}${digits}`;
}

function applySeparators(value: DecimalString, decimalSep: DecimalSeparator): string {
  const [integerPart = '', fractionPart] = value.split('.');
  const groupedInteger = integerPart.replace(/\B(?=(\d{3})+$)/g, decimalSep === '.' ? ',' : '.');

  return fractionPart ? `${groupedInteger}${decimalSep}${fractionPart}` : groupedInteger;
}
