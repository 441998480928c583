import type { CalendarDate } from '@/domain/dates';
import { isOpenStatus } from '@/domain/orderStatus';
import { countReceivedLines, type GoodsReceipt } from '@/domain/receipt';

import type { AppDependencies } from '../AppDependencies';
import { refreshReceivingProgress } from './refreshReceivingProgress';
import { getOrder } from '../orders/getOrder';

export interface AddReceiptResult {
  /** The date of the last delivery, when everything has now arrived and the order is still open. */
  suggestedCompletionDate: CalendarDate | null;
}

export function addReceipt(
  { database, clock }: AppDependencies,
  receipt: Omit<GoodsReceipt, 'createdAt'>,
): Promise<AddReceiptResult> {
  return database.runInTransaction(async (repositories) => {
    const order = await getOrder(repositories, receipt.orderId);
    await repositories.receipts.add({ ...receipt, createdAt: clock.getCurrentTime().toISOString() });
    await refreshReceivingProgress(repositories, order);

    const receipts = await repositories.receipts.listByOrderId(order.id);
    const isFullyReceived = countReceivedLines(order.lineItems, receipts) === order.lineItems.length;
    const lastReceivedDate = receipts.at(-1)?.receivedDate ?? null;

    return { suggestedCompletionDate: isFullyReceived && isOpenStatus(order.status) ? lastReceivedDate : null };
  });
}

export function deleteReceipt(
  { database }: AppDependencies,
  receipt: Pick<GoodsReceipt, 'id' | 'orderId'>,
): Promise<void> {
  return database.runInTransaction(async (repositories) => {
    await repositories.receipts.delete(receipt.id);
    await refreshReceivingProgress(repositories, await getOrder(repositories, receipt.orderId));
  });
}
