import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import type { DateRange } from '../dates';
import { sumDecimals } from '../decimal';
import { calculateVendorFigures, groupSpendByCurrency, sumTotals } from './calculateVendorFigures';
import { getMonth, listMonths } from './dateRanges';
import type { ItemFigures, ItemGroup, MonthSpend, Report, ReportOrder, VendorSpend } from './report';

const TOP_ITEM_COUNT = 15;
/** Drops the rounding error of a floating-point sum, so that items with equal sums keep their order. */
const RANKING_DIGIT_COUNT = 12;

export interface ReportSource {
  range: DateRange;
  orders: ReportOrder[];
  itemGroups: ItemGroup[];
  /** Every vendor of the business under its current name, including deleted ones. */
  vendors: { id: string; name: string }[];
}

export function buildReport({ range, orders, itemGroups, vendors }: ReportSource): Report {
  const ordersByVendor = groupBy(orders, (order) => order.vendorId);
  const vendorFigures = vendors.map(({ id, name }) => ({
    id,
    name,
    ...calculateVendorFigures(ordersByVendor[id] ?? []),
  }));

  function listVendorSpend(currency: string): VendorSpend[] {
    return vendorFigures.flatMap(({ id, name, onTimeRate, spendByCurrency }) => {
      const spend = spendByCurrency[currency];
      return spend === undefined ? [] : { vendorId: id, name, onTimeRate, spend };
    });
  }

  const currencies = Object.entries(groupSpendByCurrency(orders))
    .sort(
      ([firstCode, first], [secondCode, second]) => second.length - first.length || firstCode.localeCompare(secondCode),
    )
    .map(([currency, currencyOrders]) => {
      const months = listMonthSpend(currencyOrders, range);
      const groups = itemGroups.filter((group) => group.currency === currency);

      return {
        currency,
        spend: sumDecimals(months.map((month) => month.spend)),
        months,
        vendors: orderBy(listVendorSpend(currency), (vendor) => Number(vendor.spend), 'desc'),
        topItems: { spend: listTopItems(groups, 'lineTotals'), quantity: listTopItems(groups, 'quantities') },
      };
    });

  return {
    range,
    orderCount: orders.length,
    statusCounts: { pending: 0, delayed: 0, completed: 0, canceled: 0, ...countBy(orders, (order) => order.status) },
    currencies,
  };
}

function listMonthSpend(orders: ReportOrder[], range: DateRange): MonthSpend[] {
  const ordersByMonth = groupBy(orders, (order) => getMonth(order.orderDate));
  return listMonths(range).map((month) => ({ month, spend: sumTotals(ordersByMonth[month] ?? []) }));
}

/** Ranks by floating-point sums, so that only the top items need the slower, exact sums that are displayed. */
function listTopItems(groups: ItemGroup[], measuredValues: 'lineTotals' | 'quantities'): ItemFigures[] {
  const estimateSum = (group: ItemGroup): number =>
    Number(sumBy(group[measuredValues], Number).toPrecision(RANKING_DIGIT_COUNT));

  return orderBy(groups, estimateSum, 'desc')
    .slice(0, TOP_ITEM_COUNT)
    .map(({ itemKey, description, unit, quantities, lineTotals }) => ({
      itemKey,
      description,
      unit,
      quantity: sumDecimals(quantities),
      spend: sumDecimals(lineTotals),
    }));
}
