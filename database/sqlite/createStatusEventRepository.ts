import type { StatusEvent } from '@/domain/order';

import type { SqlConnection } from './SqlConnection';
import { upsertRows } from './upsertRows';
import type { StatusEventRepository } from '../repositories/StatusEventRepository';

export function createStatusEventRepository(connection: SqlConnection): StatusEventRepository {
  return {
    listByOrderId: (orderId) =>
      connection.execute<StatusEvent>(
        'SELECT id, orderId, "from", "to", at FROM statusEvents WHERE orderId = ? ORDER BY sequenceNumber',
        [orderId],
      ),

    add: (event) => upsertRows(connection, 'statusEvents', [event]),
  };
}
