import fc from 'fast-check';

import { Decimal, type DecimalString } from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import type { LineItem } from '@/domain/lineItem';

import { buildLineItem } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270108 };

const TEXT_UNITS = ['bolt', ' ', ' ', 'W', 'Ж', 'e\u0301', '緑', 'ברג', 'चाय', '😀', '<&>', '3/4"', '-'];

/** Values of at least 0, with at most `integerDigitCount` integer digits and the most decimals that the app accepts. */
export function createDecimalArbitrary(integerDigitCount: number): fc.Arbitrary<DecimalString> {
  const maxUnits = 10n ** BigInt(integerDigitCount + LIMITS.decimalDigitCount) - 1n;
  return fc.bigInt(0n, maxUnits).map((units) => new Decimal(`${units}e-${LIMITS.decimalDigitCount}`).toFixed());
}

/** Trimmed, non-empty text in several scripts. It is mostly short, and sometimes nearly `maxLength` long. */
export function createTextArbitrary(maxLength: number, extraUnits: string[] = []): fc.Arbitrary<string> {
  const phrase = fc
    .string({ unit: fc.constantFrom(...TEXT_UNITS, ...extraUnits), maxLength: 9 })
    .map((text) => `W${text}`);
  const longText = phrase.map((text) => text.repeat(Math.floor(maxLength / text.length)));

  return fc.oneof({ arbitrary: phrase, weight: 3 }, { arbitrary: longText, weight: 1 }).map((text) => text.trim());
}

export const lineItemArbitrary: fc.Arbitrary<LineItem> = fc
  .record({
    description: createTextArbitrary(LIMITS.descriptionLength, ['\n']),
    quantity: createDecimalArbitrary(6),
    unit: createTextArbitrary(LIMITS.codeLength),
    rate: fc.oneof(createDecimalArbitrary(2), createDecimalArbitrary(LIMITS.integerDigitCount)),
    taxPercent: createDecimalArbitrary(2),
  })
  .map(buildLineItem);
