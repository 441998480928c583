import type { Repositories } from '@/database/Database';
import type { OrderDetails, PurchaseOrder } from '@/domain/order';
import { createStatusFields } from '@/domain/orderStatus';

import type { AppDependencies } from '../AppDependencies';
import { advanceCounter } from './orderNumbers';

/** Stores a new pending order with its first status event, and advances the counter. Requires a transaction. */
export async function insertOrder(
  { clock, generateId }: AppDependencies,
  repositories: Repositories,
  details: OrderDetails & Pick<PurchaseOrder, 'sourceLeadTimeDays'>,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const timestamp = currentTime.toISOString();

  await advanceCounter(repositories, details.businessId);
  await repositories.orders.save({
    ...details,
    ...createStatusFields('pending', currentTime),
    sentAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  await repositories.statusEvents.add({
    id: generateId(),
    orderId: details.id,
    from: null,
    to: 'pending',
    at: timestamp,
  });
}
