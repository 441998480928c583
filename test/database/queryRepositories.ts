import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { Repositories } from '@/database/Database';
import type { PurchasedItemFilter } from '@/database/repositories/PurchasedItemRepository';
import { createContactSearchKey } from '@/domain/contact';
import { createItemKey } from '@/domain/lineItem';
import type { PurchaseOrder } from '@/domain/order';
import { deriveOrderFields, type OrderFilter, type OrderSummary } from '@/domain/orderSummary';
import type { PurchasedItem } from '@/domain/purchasedItem';
import type { ItemGroup, ReportOrder } from '@/domain/reports/report';
import { createSearchKey } from '@/domain/textKeys';
import { createSearchMatcher } from '@/domain/textSearch';
import { calculateLineTotal, calculateOrderTotals } from '@/domain/totals';

import { getSortKey, selectOrders, type Tables } from './Tables';

export function createQueryRepositories(
  tables: Tables,
): Pick<Repositories, 'orderList' | 'purchasedItems' | 'reports'> {
  return {
    orderList: {
      listPage: async (filter, pageSize, cursor) =>
        listSummaries(tables, filter)
          .filter((order) => !cursor || getSortKey(order) < getSortKey(cursor))
          .slice(0, pageSize),
      countByStatus: async (filter) => ({
        pending: 0,
        delayed: 0,
        completed: 0,
        canceled: 0,
        ...countBy(listSummaries(tables, filter), 'status'),
      }),
      countCreatedAfter: async (timestamp) =>
        selectOrders(tables).filter((order) => order.createdAt > (timestamp ?? '')).length,
    },

    purchasedItems: {
      list: async (filter, limit) => listLastPurchases(tables, filter).slice(0, limit),
    },

    reports: {
      listOrders: async (filter) => selectOrders(tables, filter).map(convertToReportOrder),
      listItemGroups: async (businessId, range) => groupItems(selectOrders(tables, { businessId, range })),
      listVendors: async (businessId) =>
        sortBy([...tables.contacts.values()], createContactSearchKey)
          .filter((contact) => contact.businessId === businessId && contact.kind === 'vendor')
          .map(({ id, name }) => ({ id, name })),
    },
  };
}

export function convertToReportOrder(order: PurchaseOrder): ReportOrder {
  const { vendorId, orderDate, expectedDate, completedAt, status, currency } = order;
  return { vendorId, orderDate, expectedDate, completedAt, status, currency, total: calculateOrderTotals(order).total };
}

/** `orders` must be sorted oldest first. */
export function groupItems(orders: PurchaseOrder[]): ItemGroup[] {
  const linesByGroup = groupBy(listPurchases(orders), (line) => `${line.itemKey} ${line.currency}`);
  const groups = Object.values(linesByGroup).flatMap((lines) =>
    lines.slice(-1).map((latestLine) => ({
      ...pick(latestLine, 'currency', 'itemKey', 'description', 'unit'),
      quantities: lines.map((line) => line.quantity),
      lineTotals: lines.map(calculateLineTotal),
    })),
  );
  return sortBy(groups, ['itemKey', 'currency']);
}

function listSummaries(tables: Tables, filter: OrderFilter): OrderSummary[] {
  return selectOrders(tables, filter)
    .filter((order) => !filter.status || order.status === filter.status)
    .filter((order) => createSearchMatcher(filter.searchText)(deriveOrderFields(order).searchKey))
    .map((order) => ({
      ...pick(order, 'id', 'number', 'orderDate', 'expectedDate', 'currency', 'sentAt', 'createdAt'),
      ...pick(order, 'status', 'statusChangedAt', 'completedAt'),
      ...pick(deriveOrderFields(order), 'vendorName', 'total', 'lineCount'),
      receivedLineCount: tables.receivedLineCounts.get(order.id) ?? null,
    }))
    .reverse();
}

function listPurchases(orders: PurchaseOrder[]): PurchasedItem[] {
  return orders
    .filter((order) => order.status !== 'canceled')
    .flatMap(({ lineItems, vendorId, vendorSnapshot, currency, orderDate }) =>
      lineItems.map(({ id, ...details }) => ({
        ...details,
        itemKey: createItemKey(details),
        vendorId,
        vendorName: vendorSnapshot.name,
        currency,
        orderDate,
      })),
    );
}

function listLastPurchases(tables: Tables, filter: PurchasedItemFilter): PurchasedItem[] {
  const purchases = listPurchases(selectOrders(tables, filter).filter((order) => order.id !== filter.excludedOrderId))
    .filter((item) => !filter.itemKey || item.itemKey === filter.itemKey)
    .filter((item) => createSearchMatcher(filter.searchText)(createSearchKey(item.description)));
  const purchasesByName = sortBy(purchases, (item) => createSearchKey(item.description));
  const histories = Object.values(groupBy(purchasesByName, (item) => `${item.vendorId} ${item.itemKey}`));

  return sortBy(histories, (history) => -history.length).flatMap(
    (history) => history.findLast((item) => item.currency === filter.currency) ?? history.slice(-1),
  );
}
