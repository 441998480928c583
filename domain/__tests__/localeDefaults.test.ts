import { createDefaultBusinessDetails, getDefaultPaperSize } from '../localeDefaults';

const UNITED_STATES = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' };
const GERMANY = { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' };
const UNKNOWN_REGION = { languageTag: 'en', regionCode: null, currencyCode: null, decimalSeparator: null };

it.each([
  [UNITED_STATES, { currency: 'USD', currencyFormat: 'symbol_before', decimalSep: '.', dateFormat: 'MM/DD/YYYY' }],
  [GERMANY, { currency: 'EUR', currencyFormat: 'symbol_after', decimalSep: ',', dateFormat: 'DD/MM/YYYY' }],
  [UNKNOWN_REGION, { currency: 'USD', decimalSep: '.', dateFormat: 'DD/MM/YYYY' }],
])('derives the formats from %j', (locale, expected) => {
  expect(createDefaultBusinessDetails(locale)).toMatchObject(expected);
});

it.each([
  ['letter', UNITED_STATES],
  ['a4', GERMANY],
])('defaults to %s paper for %j', (expected, locale) => {
  expect(getDefaultPaperSize(locale)).toBe(expected);
});
