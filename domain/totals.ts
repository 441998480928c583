import { weakMapMemoize } from 'reselect';

import { Decimal, type DecimalString, type DecimalValue } from './decimal';
import type { LineItemDetails } from './lineItem';
import { roundAmount } from './numberFormat';
import type { PrintableOrder } from './order';

type PricedLine = Pick<LineItemDetails, 'quantity' | 'rate' | 'taxPercent'>;

interface PricedOrder extends Pick<PrintableOrder, 'discountType' | 'discountValue' | 'shippingCost'> {
  lineItems: PricedLine[];
}

interface LineAmounts {
  total: DecimalValue;
  /** The line total times the tax percent. The division by 100 happens once, on the sum. */
  taxInHundredths: DecimalValue;
}

export interface OrderTotals {
  subtotal: DecimalString;
  discount: DecimalString;
  tax: DecimalString;
  shipping: DecimalString;
  total: DecimalString;
}

export function calculateLineTotal({ quantity, rate }: Pick<PricedLine, 'quantity' | 'rate'>): DecimalString {
  return Decimal.mul(quantity, rate).toFixed();
}

/** Returns unrounded values. Tax ignores the discount, and shipping is neither taxed nor discounted. */
export function calculateOrderTotals(order: PricedOrder): OrderTotals {
  return sumOrderTotals(order, order.lineItems.map(calculateLineAmounts));
}

/** Equals `calculateOrderTotals`, and recalculates only the lines that changed. `order` must be immutable. */
export const calculateMemoizedTotals = weakMapMemoize((order: PricedOrder): OrderTotals =>
  sumOrderTotals(
    order,
    order.lineItems.map((lineItem) => getLineAmounts(lineItem)),
  ),
);

/** Reports whether the rounded line totals or the rounded summary rows fail to add up. */
export function hasRoundingDifference(lineItems: PricedLine[], totals: OrderTotals): boolean {
  const lineSum = Decimal.sum(0, ...lineItems.map((lineItem) => getRoundedLineTotal(lineItem)));
  const summarySum = new Decimal(roundAmount(totals.subtotal))
    .minus(roundAmount(totals.discount))
    .plus(roundAmount(totals.tax))
    .plus(roundAmount(totals.shipping));

  return !lineSum.eq(roundAmount(totals.subtotal)) || !summarySum.eq(roundAmount(totals.total));
}

const getLineAmounts = weakMapMemoize(calculateLineAmounts);
const getRoundedLineTotal = weakMapMemoize((line: PricedLine) => new Decimal(roundAmount(calculateLineTotal(line))));

function calculateLineAmounts({ quantity, rate, taxPercent }: PricedLine): LineAmounts {
  const total = Decimal.mul(quantity, rate);
  return { total, taxInHundredths: total.times(taxPercent) };
}

function sumOrderTotals(order: PricedOrder, lineAmounts: LineAmounts[]): OrderTotals {
  const subtotal = Decimal.sum(0, ...lineAmounts.map((line) => line.total));
  const tax = Decimal.sum(0, ...lineAmounts.map((line) => line.taxInHundredths)).div(100);
  const discount = calculateDiscount(order, subtotal);
  const shipping = new Decimal(order.shippingCost);

  return {
    subtotal: subtotal.toFixed(),
    discount: discount.toFixed(),
    tax: tax.toFixed(),
    shipping: shipping.toFixed(),
    total: subtotal.minus(discount).plus(tax).plus(shipping).toFixed(),
  };
}

function calculateDiscount({ discountType, discountValue }: PricedOrder, subtotal: DecimalValue): DecimalValue {
  switch (discountType) {
    case 'none':
      return new Decimal(0);
    case 'percent':
      return subtotal.times(discountValue).div(100);
    case 'amount':
      return Decimal.min(subtotal, discountValue);
  }
}
