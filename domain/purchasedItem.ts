import type { CurrencyCode } from './currencies';
import type { CalendarDate } from './dates';
import { Decimal, type DecimalString } from './decimal';
import type { LineItemDetails } from './lineItem';

/** An item as one vendor last supplied it. */
export interface PurchasedItem extends LineItemDetails {
  itemKey: string;
  vendorId: string;
  vendorName: string;
  currency: CurrencyCode;
  orderDate: CalendarDate;
}

/** Rounds to one decimal, or to one significant digit when the change is smaller. Null when `lastRate` is zero. */
export function calculateRateChangePercent(lastRate: DecimalString, rate: DecimalString): DecimalString | null {
  if (new Decimal(lastRate).isZero()) {
    return null;
  }

  const percent = Decimal.sub(rate, lastRate).div(lastRate).times(100);
  const roundedPercent = percent.toDecimalPlaces(1);
  return (roundedPercent.isZero() ? percent.toSignificantDigits(1) : roundedPercent).toFixed();
}
