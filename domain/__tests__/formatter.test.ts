import { buildBusiness } from '@/test/builders';

import { createFormatter } from '../formatter';

const pointFormatter = createFormatter(buildBusiness());
const commaFormatter = createFormatter(buildBusiness({ decimalSep: ',' }));

describe('formatAmount', () => {
  it.each([
    ['symbol_before', '.', '€1,750.00'],
    ['symbol_after', ',', '1.750,00\u00A0€'],
    ['code_before', '.', 'EUR\u00A01,750.00'],
  ])('writes %s with %j as %s', (currencyFormat, decimalSep, expected) => {
    expect(createFormatter(buildBusiness({ currencyFormat, decimalSep })).formatAmount('1750', 'EUR')).toBe(expected);
  });

  it.each([
    ['rounds half up', '1.005', 'USD', '$1.01'],
    ['drops the sign of a rounded zero', '-0.001', 'USD', '$0.00'],
    ['shows two decimals in every currency', '1200', 'JPY', '¥1,200.00'],
    ['uses the code when the font lacks the symbol', '5', 'BDT', 'BDT\u00A05.00'],
  ])('%s', (_name, amount, currency, expected) => {
    expect(pointFormatter.formatAmount(amount, currency)).toBe(expected);
  });
});

describe('formatRate', () => {
  it.each([
    ['0.0125', '€0,0125'],
    ['1000', '€1.000,00'],
  ])('writes %s as %s', (rate, expected) => {
    expect(commaFormatter.formatRate(rate, 'EUR')).toBe(expected);
  });
});

describe('formatCompactAmount', () => {
  it.each([
    ['0', '$0'],
    ['999.6', '$1k'],
    ['5900', '$5.9k'],
    ['123456789', '$123M'],
  ])('writes %s as %s', (amount, expected) => {
    expect(pointFormatter.formatCompactAmount(amount, 'USD')).toBe(expected);
  });
});

it('drops the trailing zeros of a quantity', () => {
  expect(commaFormatter.formatQuantity('1.750', 'kg')).toBe('1,75 kg');
});

it('applies the decimal separator to a percent', () => {
  expect(commaFormatter.formatPercent('5.5')).toBe('5,5%');
});

it.each([
  ['DD/MM/YYYY', '10/03/2027'],
  ['MM/DD/YYYY', '03/10/2027'],
  ['YYYY-MM-DD', '2027-03-10'],
])('writes a date in %s', (dateFormat, expected) => {
  expect(createFormatter(buildBusiness({ dateFormat })).formatDate('2027-03-10')).toBe(expected);
});
