import type { Business } from '@/domain/business';

import type { SqlConnection } from './SqlConnection';
import { upsertRows } from './upsertRows';
import type { BusinessRepository } from '../repositories/BusinessRepository';

export function createBusinessRepository(connection: SqlConnection): BusinessRepository {
  return {
    list: () => connection.execute<Business>('SELECT * FROM businesses ORDER BY createdAt, id'),

    async getById(businessId) {
      const [business] = await connection.execute<Business>('SELECT * FROM businesses WHERE id = ?', [businessId]);
      if (!business) {
        throw new Error(`Business not found: businessId=${businessId}`);
      }
      return business;
    },

    save: (business) => upsertRows(connection, 'businesses', [business]),

    async delete(businessId) {
      await connection.execute('DELETE FROM businesses WHERE id = ?', [businessId]);
    },

    async listFileUris(businessId) {
      const rows = await connection.execute<{ fileUri: string }>(
        `SELECT logoUri AS fileUri FROM businesses WHERE id = ? AND logoUri IS NOT NULL
         UNION ALL
         SELECT signatureUri FROM orders WHERE businessId = ? AND signatureUri IS NOT NULL
         UNION ALL
         SELECT fileUri FROM attachments CROSS JOIN orders ON orders.id = orderId WHERE businessId = ?`,
        [businessId, businessId, businessId],
      );
      return rows.map((row) => row.fileUri);
    },
  };
}
