import type { GoodsReceipt } from '@/domain/receipt';

export interface ReceiptRepository {
  /** Sorted by received date, oldest first. Removing a line item from an order removes its receipt lines. */
  listByOrderId(orderId: string): Promise<GoodsReceipt[]>;
  add(receipt: GoodsReceipt): Promise<void>;
  delete(receiptId: string): Promise<void>;
}
