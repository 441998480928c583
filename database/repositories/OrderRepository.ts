import type { CalendarDate, DateRange } from '@/domain/dates';
import type { OrderStatusFields, PurchaseOrder } from '@/domain/order';
import type { StoredFileUri } from '@/domain/storedFile';

/** The fields that no derived value depends on. */
type OrderChanges = Partial<OrderStatusFields & Pick<PurchaseOrder, 'expectedDate' | 'sentAt' | 'updatedAt'>>;

export interface OrderRepository {
  findById(orderId: string): Promise<PurchaseOrder | null>;
  /** Compares numbers trimmed and case-insensitively. */
  findIdByNumber(businessId: string, orderNumber: string): Promise<string | null>;
  /** Returns whole orders by order date, oldest first. */
  listByDateRange(businessId: string, range: DateRange): Promise<PurchaseOrder[]>;
  /** Covers every business. */
  listPendingIdsExpectedBefore(date: CalendarDate): Promise<string[]>;
  /** Returns the signature of the most recently updated order that has one. */
  findLastSignatureUri(businessId: string): Promise<StoredFileUri | null>;
  /** Inserts or updates the order with its line items and attachments. Rejects when its number is used. */
  save(order: PurchaseOrder): Promise<void>;
  update(orderId: string, changes: OrderChanges): Promise<void>;
  setReceivedLineCount(orderId: string, receivedLineCount: number | null): Promise<void>;
  /** Also deletes every record that belongs to the order. */
  delete(orderId: string): Promise<void>;
}
