import type { Repositories } from '@/database/Database';
import type { BusinessProfile } from '@/domain/business';
import type { Contact } from '@/domain/contact';
import type { PurchaseOrder } from '@/domain/order';
import type { GoodsReceipt } from '@/domain/receipt';
import { refreshReceivingProgress } from '@/services/receiving/refreshReceivingProgress';

/** The records of one business. */
export interface DataSet extends BusinessProfile {
  contacts: Contact[];
  orders: Iterable<PurchaseOrder>;
  receipts?: GoodsReceipt[];
}

export async function insertDataSet(
  repositories: Repositories,
  { business, settings, contacts, orders, receipts = [] }: DataSet,
): Promise<void> {
  await repositories.businesses.save(business);
  await repositories.settings.save(settings);
  await repositories.contacts.saveAll(contacts);

  for (const order of orders) {
    const { id: orderId, status } = order;
    await repositories.orders.save(order);
    await repositories.statusEvents.add({
      id: `${orderId}-created`,
      orderId,
      from: null,
      to: 'pending',
      at: order.createdAt,
    });
    if (status !== 'pending') {
      await repositories.statusEvents.add({
        id: `${orderId}-changed`,
        orderId,
        from: 'pending',
        to: status,
        at: order.statusChangedAt,
      });
    }

    for (const receipt of receipts.filter((entry) => entry.orderId === orderId)) {
      await repositories.receipts.add(receipt);
      await refreshReceivingProgress(repositories, order);
    }
  }
}
