import type { PurchaseOrder } from '@/domain/order';

import type { AppDependencies } from '../AppDependencies';

export interface OrderUpdate extends Partial<Pick<PurchaseOrder, 'expectedDate' | 'completedAt' | 'sentAt'>> {
  orderId: string;
}

/** Changes the dates that can be set outside the editor. */
export function updateOrder({ database, clock }: AppDependencies, { orderId, ...changes }: OrderUpdate): Promise<void> {
  const updatedAt = clock.getCurrentTime().toISOString();
  return database.runInTransaction(({ orders }) => orders.update(orderId, { ...changes, updatedAt }));
}
