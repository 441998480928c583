import DecimalJs from 'decimal.js';

/** A number in plain notation with a point as its separator, such as `1250.5`. */
export type DecimalString = string;

export type DecimalValue = DecimalJs;

/** The precision exceeds the 50 digits of the largest valid sum of quantity × rate × percent. */
export const Decimal = DecimalJs.clone({
  precision: 64,
  rounding: DecimalJs.ROUND_HALF_UP,
  toExpNeg: -64,
  toExpPos: 64,
});

export function sumDecimals(values: DecimalString[]): DecimalString {
  return values.reduce((sum, value) => sum.plus(value), new Decimal(0)).toFixed();
}

/** For the length of a bar. The result is a float, so it must not be displayed as a figure. */
export function calculateFraction(value: DecimalString, whole: DecimalString): number {
  return Number(whole) === 0 ? 0 : Number(value) / Number(whole);
}
