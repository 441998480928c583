import type { StatusEvent } from '@/domain/order';

export interface StatusEventRepository {
  /** Sorted in insertion order. */
  listByOrderId(orderId: string): Promise<StatusEvent[]>;
  add(event: StatusEvent): Promise<void>;
}
