import type { Attachment } from '@/domain/attachment';
import type { LineItem } from '@/domain/lineItem';
import type { PurchaseOrder } from '@/domain/order';

import type { SqlCondition } from './buildCondition';
import type { SqlConnection } from './SqlConnection';

interface OrderRow extends Omit<PurchaseOrder, 'vendorSnapshot' | 'recipientSnapshot' | 'lineItems' | 'attachments'> {
  vendorSnapshot: string;
  recipientSnapshot: string | null;
}

/** Loads the orders that match `condition` with their line items and attachments, oldest first. */
export async function selectOrders(connection: SqlConnection, condition: SqlCondition): Promise<PurchaseOrder[]> {
  function selectChildRows<Child>(table: string, columns: string): Promise<(Child & { orderId: string })[]> {
    return connection.execute(
      `SELECT orderId, ${columns} FROM ${table}
       WHERE orderId IN (SELECT id FROM orders WHERE ${condition.sql}) ORDER BY orderId, position`,
      condition.parameters,
    );
  }

  const orderRows = await connection.execute<OrderRow>(
    `SELECT id, businessId, vendorId, number, orderDate, expectedDate, currency, status, statusChangedAt, completedAt,
            sentAt, sourceLeadTimeDays, createdAt, updatedAt, templateId, discountType, discountValue, shippingCost,
            signatureUri, vendorSnapshot, recipientSnapshot, notes, terms
     FROM orders WHERE ${condition.sql} ORDER BY orderDate, createdAt, id`,
    condition.parameters,
  );
  const lineRows = await selectChildRows<LineItem>('lineItems', 'id, description, quantity, unit, rate, taxPercent');
  const attachmentRows = await selectChildRows<Attachment>('attachments', 'id, fileUri, name, mimeType, sizeBytes');

  const ordersById = new Map(orderRows.map((row) => [row.id, parseOrderRow(row)]));
  for (const { orderId, ...lineItem } of lineRows) {
    ordersById.get(orderId)?.lineItems.push(lineItem);
  }
  for (const { orderId, ...attachment } of attachmentRows) {
    ordersById.get(orderId)?.attachments.push(attachment);
  }

  return [...ordersById.values()];
}

function parseOrderRow(row: OrderRow): PurchaseOrder {
  return {
    ...row,
    vendorSnapshot: JSON.parse(row.vendorSnapshot),
    recipientSnapshot: row.recipientSnapshot === null ? null : JSON.parse(row.recipientSnapshot),
    lineItems: [],
    attachments: [],
  };
}
