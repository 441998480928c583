import type { PurchasedItem } from '@/domain/purchasedItem';

import { buildCondition, buildSearchPredicate } from './buildCondition';
import type { SqlConnection } from './SqlConnection';
import type { PurchasedItemRepository } from '../repositories/PurchasedItemRepository';

/** A subquery for the id of the last line of `item`. Its first parameter is the excluded order id. */
function buildLastLineSql(orderPredicate: string): string {
  return `(SELECT lineItems.id FROM lineItems CROSS JOIN orders ON orders.id = lineItems.orderId
           WHERE lineItems.vendorId = item.vendorId AND lineItems.itemKey = item.itemKey
             AND orders.status <> 'canceled' AND orders.id <> ? AND ${orderPredicate}
           ORDER BY lineItems.orderDate DESC, orders.createdAt DESC, lineItems.position DESC LIMIT 1)`;
}

export function createPurchasedItemRepository(connection: SqlConnection): PurchasedItemRepository {
  return {
    list(filter, limit) {
      const condition = buildCondition({
        'item.businessId = ?': filter.businessId,
        'item.vendorId = ?': filter.vendorId,
        'item.itemKey = ?': filter.itemKey,
        ...buildSearchPredicate('item.searchKey', filter.searchText),
      });

      // CROSS JOIN fixes the join order, so that the scan of vendorItems stops at the limit.
      return connection.execute<PurchasedItem>(
        `SELECT line.itemKey, line.description, line.quantity, line.unit, line.rate, line.taxPercent, line.vendorId,
                line.orderDate, purchase.vendorName, purchase.currency
         FROM vendorItems AS item
         CROSS JOIN lineItems AS line
           ON line.id = coalesce(${buildLastLineSql('orders.currency = ?')}, ${buildLastLineSql('TRUE')})
         CROSS JOIN orders AS purchase ON purchase.id = line.orderId
         WHERE ${condition.sql}
         ORDER BY item.lineCount DESC, item.searchKey LIMIT ?`,
        [filter.excludedOrderId, filter.currency, filter.excludedOrderId, ...condition.parameters, limit],
      );
    },
  };
}
