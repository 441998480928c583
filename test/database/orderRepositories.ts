import sortBy from 'lodash/sortBy';

import type { Repositories } from '@/database/Database';
import type { PurchaseOrder } from '@/domain/order';
import { isOverdue } from '@/domain/orderStatus';
import { createIdentityKey } from '@/domain/textKeys';

import { deleteOrderRecords, selectOrders, type Tables } from './Tables';

export function createOrderRepositories(tables: Tables): Pick<Repositories, 'orders' | 'statusEvents' | 'receipts'> {
  return {
    orders: {
      findById: async (orderId) => tables.orders.get(orderId) ?? null,
      findIdByNumber: async (businessId, orderNumber) => findIdByNumber(tables, businessId, orderNumber),
      listByDateRange: async (businessId, range) => selectOrders(tables, { businessId, range }),
      listPendingIdsExpectedBefore: async (date) =>
        selectOrders(tables)
          .filter((order) => order.status === 'pending' && isOverdue(order.expectedDate, date))
          .map((order) => order.id),
      findLastSignatureUri: async (businessId) =>
        sortBy(selectOrders(tables, { businessId }), 'updatedAt').findLast((order) => order.signatureUri)
          ?.signatureUri ?? null,
      save: async (order) => saveOrder(tables, order),
      async update(orderId, changes) {
        const order = tables.orders.get(orderId);
        if (order) {
          tables.orders.set(orderId, { ...order, ...changes });
        }
      },
      setReceivedLineCount: async (orderId, lineCount) => void tables.receivedLineCounts.set(orderId, lineCount),
      delete: async (orderId) => deleteOrderRecords(tables, orderId),
    },

    statusEvents: {
      listByOrderId: async (orderId) => tables.statusEvents.filter((event) => event.orderId === orderId),
      add: async (event) => void tables.statusEvents.push(event),
    },

    receipts: {
      listByOrderId: async (orderId) =>
        sortBy(tables.receipts, ['receivedDate', 'createdAt']).filter((receipt) => receipt.orderId === orderId),
      add: async (receipt) => void tables.receipts.push(receipt),
      async delete(receiptId) {
        tables.receipts = tables.receipts.filter((receipt) => receipt.id !== receiptId);
      },
    },
  };
}

function findIdByNumber(tables: Tables, businessId: string, orderNumber: string): string | null {
  const numberKey = createIdentityKey(orderNumber);
  return (
    selectOrders(tables, { businessId }).find((order) => createIdentityKey(order.number) === numberKey)?.id ?? null
  );
}

function saveOrder(tables: Tables, order: PurchaseOrder): void {
  const numberOwnerId = findIdByNumber(tables, order.businessId, order.number);
  if (numberOwnerId !== null && numberOwnerId !== order.id) {
    throw new Error(`UNIQUE constraint failed: number=${order.number}`);
  }

  const lineItemIds = order.lineItems.map((lineItem) => lineItem.id);
  tables.orders.set(order.id, order);
  tables.receipts = tables.receipts.map((receipt) => ({
    ...receipt,
    lines: receipt.lines.filter((line) => receipt.orderId !== order.id || lineItemIds.includes(line.lineItemId)),
  }));
}
