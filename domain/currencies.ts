import { data as isoCurrencies } from 'currency-codes';
import getSymbolFromCurrency from 'currency-symbol-map';

import { createSearchKey } from './textKeys';
import { createSearchMatcher } from './textSearch';

/** An ISO 4217 code, such as `USD`. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  name: string;
}

// currency-codes holds the ISO 4217 list of June 2024. These constants apply the later amendments.
const ADDED_CURRENCIES: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder' }];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const RESERVED_CODES = ['XTS', 'XXX'];

const CURRENCIES: Currency[] = isoCurrencies
  .filter(({ code }) => !WITHDRAWN_CODES.includes(code) && !RESERVED_CODES.includes(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .concat(ADDED_CURRENCIES)
  .sort((first, second) => (first.code < second.code ? -1 : 1));
const CURRENCY_CODES = new Set(CURRENCIES.map(({ code }) => code));

/** Latin and Cyrillic letters, and the currency signs that the document font contains. */
const PRINTABLE_SYMBOL_PATTERN = /^[\u0020-\u024F\u0400-\u04FF€₹₽₺₨₩₪₫₦₱฿₴₸₡₲₵₭₮₼₾]+$/;

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.has(code);
}

/** Lists the currencies whose code matches before those whose name matches. */
export function searchCurrencies(searchText: string): Currency[] {
  const searchKey = createSearchKey(searchText);
  const isMatch = createSearchMatcher(searchText);
  const codeMatches = CURRENCIES.filter(({ code }) => code.startsWith(searchKey));
  const nameMatches = CURRENCIES.filter(({ name }) => isMatch(createSearchKey(name)));

  return [...new Set([...codeMatches, ...nameMatches])];
}

/** Returns `code` itself when the currency has no printable symbol. */
export function getCurrencySymbol(code: CurrencyCode): string {
  const symbol = getSymbolFromCurrency(code);
  return symbol && PRINTABLE_SYMBOL_PATTERN.test(symbol) ? symbol : code;
}
