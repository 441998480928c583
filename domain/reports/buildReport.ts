import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';

import type { DateRange } from '../dates';
import { type DecimalString, sumDecimals } from '../decimal';
import { calculateVendorFigures, groupSpendByCurrency, sumTotals } from './calculateVendorFigures';
import { getMonth, listMonths } from './dateRanges';
import type { CurrencyReport, ItemGroup, MonthSpend, Report, ReportOrder, VendorSpend } from './report';

const TOP_ITEM_COUNT = 15;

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
    .map(([currency, currencyOrders]) => ({
      currency,
      spend: sumTotals(currencyOrders),
      months: listMonthSpend(currencyOrders, range),
      vendors: sortDescending(listVendorSpend(currency), (vendor) => vendor.spend),
      topItems: rankItems(itemGroups.filter((group) => group.currency === currency)),
    }));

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

function rankItems(groups: ItemGroup[]): CurrencyReport['topItems'] {
  const items = groups.map(({ itemKey, description, unit, quantities, lineTotals }) => ({
    itemKey,
    description,
    unit,
    quantity: sumDecimals(quantities),
    spend: sumDecimals(lineTotals),
  }));

  return {
    spend: sortDescending(items, (item) => item.spend).slice(0, TOP_ITEM_COUNT),
    quantity: sortDescending(items, (item) => item.quantity).slice(0, TOP_ITEM_COUNT),
  };
}

/** Compares floats, which is faster and differs only beyond 15 digits. Entries with equal values keep their order. */
function sortDescending<Entry>(entries: Entry[], getValue: (entry: Entry) => DecimalString): Entry[] {
  return entries
    .map((entry) => ({ entry, value: Number(getValue(entry)) }))
    .sort((first, second) => second.value - first.value)
    .map(({ entry }) => entry);
}
