import { createItemKey } from '@/domain/lineItem';
import type { PurchaseOrder } from '@/domain/order';
import { deriveOrderFields } from '@/domain/orderSummary';
import { createSearchKey } from '@/domain/textKeys';
import { calculateLineTotal } from '@/domain/totals';

import type { SqlConnection, SqlValue } from './SqlConnection';
import { upsertRows } from './upsertRows';

export async function upsertOrder(connection: SqlConnection, order: PurchaseOrder): Promise<void> {
  const { lineItems, attachments, vendorSnapshot, recipientSnapshot, ...scalarFields } = order;
  const orderRow = {
    ...scalarFields,
    ...deriveOrderFields(order),
    vendorSnapshot: JSON.stringify(vendorSnapshot),
    recipientSnapshot: recipientSnapshot && JSON.stringify(recipientSnapshot),
  };
  const lineRows = lineItems.map((lineItem, position) => ({
    ...lineItem,
    position,
    orderId: order.id,
    lineTotal: calculateLineTotal(lineItem),
    itemKey: createItemKey(lineItem),
    searchKey: createSearchKey(lineItem.description),
    businessId: order.businessId,
    vendorId: order.vendorId,
    orderDate: order.orderDate,
  }));
  const attachmentRows = attachments.map((attachment, position) => ({ ...attachment, position, orderId: order.id }));

  await upsertRows(connection, 'orders', [orderRow]);
  await synchronizeChildRows(connection, 'lineItems', order.id, lineRows);
  await synchronizeChildRows(connection, 'attachments', order.id, attachmentRows);
}

/** Updates rows by id instead of replacing them, so that the records that refer to them survive. */
async function synchronizeChildRows(
  connection: SqlConnection,
  table: string,
  orderId: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const rowIds = JSON.stringify(rows.map((row) => row.id));
  const deleteSql = `DELETE FROM ${table} WHERE orderId = ? AND id NOT IN (SELECT value FROM json_each(?))`;

  await connection.execute(deleteSql, [orderId, rowIds]);
  await upsertRows(connection, table, rows);
}
