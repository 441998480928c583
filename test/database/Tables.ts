import sortBy from 'lodash/sortBy';

import type { Business } from '@/domain/business';
import type { Contact } from '@/domain/contact';
import type { DateRange } from '@/domain/dates';
import type { PurchaseOrder, StatusEvent } from '@/domain/order';
import type { OrderDraft } from '@/domain/orderDraft';
import type { GoodsReceipt } from '@/domain/receipt';
import type { Settings } from '@/domain/settings';

/** The state of the in-memory database. Each map is keyed by id. Records are replaced, never mutated. */
export interface Tables {
  businesses: Map<string, Business>;
  settings: Map<string, Settings>;
  contacts: Map<string, Contact>;
  orders: Map<string, PurchaseOrder>;
  receivedLineCounts: Map<string, number | null>;
  statusEvents: StatusEvent[];
  receipts: GoodsReceipt[];
  draft: OrderDraft | null;
}

export function createEmptyTables(): Tables {
  return {
    businesses: new Map(),
    settings: new Map(),
    contacts: new Map(),
    orders: new Map(),
    receivedLineCounts: new Map(),
    statusEvents: [],
    receipts: [],
    draft: null,
  };
}

export function getSortKey(order: Pick<PurchaseOrder, 'orderDate' | 'createdAt' | 'id'>): string {
  return `${order.orderDate} ${order.createdAt} ${order.id}`;
}

/** Sorted oldest first. */
export function selectOrders(
  tables: Tables,
  filter: { businessId?: string; vendorId?: string; range?: DateRange } = {},
): PurchaseOrder[] {
  const { businessId, vendorId, range } = filter;

  return sortBy([...tables.orders.values()], getSortKey)
    .filter((order) => !businessId || order.businessId === businessId)
    .filter((order) => !vendorId || order.vendorId === vendorId)
    .filter(({ orderDate }) => !range || (orderDate >= range.startDate && orderDate <= range.endDate));
}

export function deleteOrderRecords(tables: Tables, orderId: string): void {
  tables.orders.delete(orderId);
  tables.receivedLineCounts.delete(orderId);
  tables.statusEvents = tables.statusEvents.filter((event) => event.orderId !== orderId);
  tables.receipts = tables.receipts.filter((receipt) => receipt.orderId !== orderId);
}
