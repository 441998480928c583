import type { ItemGroup, ReportOrder } from '@/domain/reports/report';

import { buildCondition } from './buildCondition';
import type { SqlConnection } from './SqlConnection';
import type { ReportRepository } from '../repositories/ReportRepository';

export function createReportRepository(connection: SqlConnection): ReportRepository {
  return {
    listOrders({ businessId, range, vendorId }) {
      const { sql, parameters } = buildCondition({
        'businessId = ?': businessId,
        'vendorId = ?': vendorId,
        'orderDate BETWEEN ? AND ?': range && [range.startDate, range.endDate],
      });
      return connection.execute<ReportOrder>(
        `SELECT vendorId, orderDate, expectedDate, completedAt, status, currency, total FROM orders WHERE ${sql}`,
        parameters,
      );
    },

    async listItemGroups(businessId, { startDate, endDate }) {
      // SQLite would sum the decimals as floats, so it only concatenates them.
      const rows = await connection.execute<Record<keyof ItemGroup, string>>(
        `SELECT currency, itemKey, description, unit, max(orders.orderDate),
                group_concat(quantity) AS quantities, group_concat(lineTotal) AS lineTotals
         FROM orders CROSS JOIN lineItems ON lineItems.orderId = orders.id
         WHERE orders.businessId = ? AND orders.orderDate BETWEEN ? AND ? AND status <> 'canceled'
         GROUP BY itemKey, currency ORDER BY itemKey, currency`,
        [businessId, startDate, endDate],
      );

      return rows.map(({ currency, itemKey, description, unit, quantities, lineTotals }) => ({
        currency,
        itemKey,
        description,
        unit,
        quantities: quantities.split(','),
        lineTotals: lineTotals.split(','),
      }));
    },

    listVendors: (businessId) =>
      connection.execute("SELECT id, name FROM contacts WHERE businessId = ? AND kind = 'vendor' ORDER BY searchKey", [
        businessId,
      ]),
  };
}
