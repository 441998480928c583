import { createIdentityKey } from '@/domain/textKeys';

import { buildCondition } from './buildCondition';
import { selectOrders } from './selectOrders';
import type { SqlConnection } from './SqlConnection';
import { upsertOrder } from './upsertOrder';
import type { OrderRepository } from '../repositories/OrderRepository';

export function createOrderRepository(connection: SqlConnection): OrderRepository {
  return {
    async findById(orderId) {
      const [order] = await selectOrders(connection, buildCondition({ 'id = ?': orderId }));
      return order ?? null;
    },

    async findIdByNumber(businessId, orderNumber) {
      const [row] = await connection.execute<{ id: string }>(
        'SELECT id FROM orders WHERE businessId = ? AND numberKey = ?',
        [businessId, createIdentityKey(orderNumber)],
      );
      return row?.id ?? null;
    },

    listByDateRange: (businessId, { startDate, endDate }) =>
      selectOrders(
        connection,
        buildCondition({ 'businessId = ?': businessId, 'orderDate BETWEEN ? AND ?': [startDate, endDate] }),
      ),

    async listPendingIdsExpectedBefore(date) {
      const rows = await connection.execute<{ id: string }>(
        "SELECT id FROM orders WHERE status = 'pending' AND expectedDate < ?",
        [date],
      );
      return rows.map((row) => row.id);
    },

    async findLastSignatureUri(businessId) {
      const [row] = await connection.execute<{ signatureUri: string }>(
        'SELECT signatureUri FROM orders WHERE businessId = ? AND signatureUri IS NOT NULL ORDER BY updatedAt DESC LIMIT 1',
        [businessId],
      );
      return row?.signatureUri ?? null;
    },

    save: (order) => upsertOrder(connection, order),

    async update(orderId, changes) {
      const assignments = Object.keys(changes).map((column) => `${column} = ?`);
      const parameters = [...Object.values(changes), orderId];
      await connection.execute(`UPDATE orders SET ${assignments.join()} WHERE id = ?`, parameters);
    },

    async setReceivedLineCount(orderId, receivedLineCount) {
      await connection.execute('UPDATE orders SET receivedLineCount = ? WHERE id = ?', [receivedLineCount, orderId]);
    },

    async delete(orderId) {
      await connection.execute('DELETE FROM orders WHERE id = ?', [orderId]);
    },
  };
}
