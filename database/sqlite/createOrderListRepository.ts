import { ORDER_STATUSES } from '@/domain/order';
import type { OrderFilter, OrderSummary } from '@/domain/orderSummary';

import { buildCondition, buildSearchPredicate, type SqlCondition } from './buildCondition';
import type { SqlConnection } from './SqlConnection';
import type { OrderCursor, OrderListRepository } from '../repositories/OrderListRepository';

export function createOrderListRepository(connection: SqlConnection): OrderListRepository {
  async function countOrders({ sql, parameters }: SqlCondition): Promise<number> {
    const [row] = await connection.execute<{ orderCount: number }>(
      `SELECT count(*) AS orderCount FROM orders WHERE ${sql}`,
      parameters,
    );
    return row?.orderCount ?? 0;
  }

  return {
    listPage(filter, pageSize, cursor) {
      const condition = buildOrderCondition(filter, cursor);
      return connection.execute<OrderSummary>(
        `SELECT id, number, orderDate, expectedDate, currency, sentAt, createdAt, status, statusChangedAt, completedAt,
                vendorName, total, lineCount, receivedLineCount
         FROM orders WHERE ${condition.sql}
         ORDER BY orderDate DESC, createdAt DESC, id DESC LIMIT ?`,
        [...condition.parameters, pageSize],
      );
    },

    async countByStatus(filter) {
      const counts = { pending: 0, delayed: 0, completed: 0, canceled: 0 };
      for (const status of ORDER_STATUSES) {
        counts[status] = await countOrders(buildOrderCondition({ ...filter, status }));
      }
      return counts;
    },

    countCreatedAfter: (timestamp) => countOrders(buildCondition({ 'createdAt > ?': timestamp ?? '' })),
  };
}

function buildOrderCondition(filter: OrderFilter, cursor?: OrderCursor | null): SqlCondition {
  return buildCondition({
    'businessId = ?': filter.businessId,
    'status = ?': filter.status,
    'vendorId = ?': filter.vendorId,
    ...buildSearchPredicate('searchKey', filter.searchText),
    '(orderDate, createdAt, id) < (?, ?, ?)': cursor ? [cursor.orderDate, cursor.createdAt, cursor.id] : undefined,
  });
}
