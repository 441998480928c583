import type { Repositories } from '@/database/Database';
import type { OrderDetails } from '@/domain/order';
import { countReceivedLines } from '@/domain/receipt';

/** Call it in the transaction that changes the order's line items or receipts. */
export async function refreshReceivingProgress(
  repositories: Repositories,
  order: Pick<OrderDetails, 'id' | 'lineItems'>,
): Promise<void> {
  const receipts = await repositories.receipts.listByOrderId(order.id);

  // Removing line items can leave a receipt without lines.
  for (const emptyReceipt of receipts.filter((receipt) => receipt.lines.length === 0)) {
    await repositories.receipts.delete(emptyReceipt.id);
  }

  const remainingReceipts = receipts.filter((receipt) => receipt.lines.length > 0);
  await repositories.orders.setReceivedLineCount(order.id, countReceivedLines(order.lineItems, remainingReceipts));
}
