import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { type DecimalString, sumDecimals } from '../decimal';
import { isCompletedOnTime } from '../orderStatus';
import type { OnTimeRate, ReportOrder, VendorFigures } from './report';

export function calculateVendorFigures(orders: ReportOrder[]): VendorFigures {
  return {
    orderCount: orders.length,
    onTimeRate: calculateOnTimeRate(orders),
    spendByCurrency: mapValues(groupSpendByCurrency(orders), sumTotals),
  };
}

/** Canceled orders are no spend, so they are left out. */
export function groupSpendByCurrency(orders: ReportOrder[]): Record<string, ReportOrder[]> {
  const uncanceledOrders = orders.filter((order) => order.status !== 'canceled');
  return groupBy(uncanceledOrders, (order) => order.currency);
}

/** `orders` must have one currency. */
export function sumTotals(orders: ReportOrder[]): DecimalString {
  return sumDecimals(orders.map((order) => order.total));
}

function calculateOnTimeRate(orders: ReportOrder[]): OnTimeRate | null {
  const outcomes = orders.flatMap(({ completedAt, expectedDate }) =>
    completedAt && expectedDate ? isCompletedOnTime(completedAt, expectedDate) : [],
  );
  if (outcomes.length === 0) {
    return null;
  }

  const onTimeCount = outcomes.filter(Boolean).length;
  return { onTimeCount, eligibleCount: outcomes.length, percent: Math.round((100 * onTimeCount) / outcomes.length) };
}
