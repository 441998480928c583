import type { Timestamp } from '@/domain/dates';
import type { OrderFilter, OrderSummary, StatusCounts } from '@/domain/orderSummary';

/** The sort key of the last order on the previous page. */
export type OrderCursor = Pick<OrderSummary, 'orderDate' | 'createdAt' | 'id'>;

export interface OrderListRepository {
  /** Sorted by order date and then by creation time, newest first. */
  listPage(filter: OrderFilter, pageSize: number, cursor?: OrderCursor | null): Promise<OrderSummary[]>;
  countByStatus(filter: Omit<OrderFilter, 'status'>): Promise<StatusCounts>;
  /** Covers every business. Counts all orders when `timestamp` is null. */
  countCreatedAfter(timestamp: Timestamp | null): Promise<number>;
}
