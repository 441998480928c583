import fc from 'fast-check';

import { createDecimalArbitrary, PROPERTY_OPTIONS } from '@/test/arbitraries';

import { formatDecimalInput, parseDecimalInput } from '../decimalInput';

describe.each(['.', ','])('parseDecimalInput with decimalSep %j', (decimalSep) => {
  it.each([
    ['12', '12'],
    ['2,5', '2.5'],
    ['2.5', '2.5'],
    ['.5', '0.5'],
    ['5,', '5'],
    [' 4,90 ', '4.9'],
    ['0,125', '0.125'],
    ['1234.567', '1234.567'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1.234.567', '1234567'],
    ['1 234,567', '1234.567'],
    ['1\u202F234', '1234'],
    ['1’234.5', '1234.5'],
    ['12,34,567.5', '1234567.5'],
    ['１２．５', '12.5'],
    ['١٢٫٥', '12.5'],
    ['-3', '-3'],
    ['-0', '0'],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimalInput(text, decimalSep)).toEqual({ status: 'valid', value });
  });

  it.each(['', '.', '-', 'abc', '1e3', '0x10', '12kg', '1,23.4', '1.2.3', '1 2', '1,,000'])('rejects %j', (text) => {
    expect(parseDecimalInput(text, decimalSep)).toEqual({ status: 'invalid' });
  });

  it('reads back any formatted value', () => {
    const property = fc.property(createDecimalArbitrary(12), (value) => {
      expect(parseDecimalInput(formatDecimalInput(value, decimalSep), decimalSep)).toEqual({ status: 'valid', value });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a single separator before three digits', () => {
  it.each([
    ['1,250', '.'],
    ['1.250', ','],
  ])('is ambiguous in %j when decimalSep is %j', (text, decimalSep) => {
    expect(parseDecimalInput(text, decimalSep)).toEqual({ status: 'ambiguous', candidates: ['1.25', '1250'] });
  });

  it('is decimal when it equals decimalSep', () => {
    expect(parseDecimalInput('1,250', ',')).toEqual({ status: 'valid', value: '1.25' });
  });
});
