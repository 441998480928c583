import type { GoodsReceipt, ReceiptLine } from '@/domain/receipt';

import type { SqlConnection } from './SqlConnection';
import { upsertRows } from './upsertRows';
import type { ReceiptRepository } from '../repositories/ReceiptRepository';

export function createReceiptRepository(connection: SqlConnection): ReceiptRepository {
  return {
    async listByOrderId(orderId) {
      const receiptRows = await connection.execute<Omit<GoodsReceipt, 'lines'>>(
        'SELECT * FROM receipts WHERE orderId = ? ORDER BY receivedDate, createdAt',
        [orderId],
      );
      const lineRows = await connection.execute<ReceiptLine & { receiptId: string }>(
        `SELECT receiptId, lineItemId, receivedQuantity
         FROM lineItems JOIN receiptLines ON lineItemId = lineItems.id
         WHERE orderId = ? ORDER BY position`,
        [orderId],
      );

      return receiptRows.map((receipt) => ({
        ...receipt,
        lines: lineRows
          .filter((line) => line.receiptId === receipt.id)
          .map(({ lineItemId, receivedQuantity }) => ({ lineItemId, receivedQuantity })),
      }));
    },

    async add({ lines, ...receipt }) {
      const lineRows = lines.map((line) => ({ ...line, receiptId: receipt.id }));

      await upsertRows(connection, 'receipts', [receipt]);
      await upsertRows(connection, 'receiptLines', lineRows, ['receiptId', 'lineItemId']);
    },

    async delete(receiptId) {
      await connection.execute('DELETE FROM receipts WHERE id = ?', [receiptId]);
    },
  };
}
