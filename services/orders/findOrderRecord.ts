import type { Repositories } from '@/database/Database';
import type { PurchaseOrder, StatusEvent } from '@/domain/order';
import type { GoodsReceipt } from '@/domain/receipt';

export interface OrderRecord {
  order: PurchaseOrder;
  /** The vendor's current address, or the snapshot's when the vendor is deleted. Empty when there is none. */
  vendorEmail: string;
  isVendorDeleted: boolean;
  statusEvents: StatusEvent[];
  receipts: GoodsReceipt[];
}

export async function findOrderRecord(repositories: Repositories, orderId: string): Promise<OrderRecord | null> {
  const order = await repositories.orders.findById(orderId);
  if (!order) {
    return null;
  }

  const vendor = await repositories.contacts.findById(order.vendorId);
  const isVendorDeleted = vendor === null || vendor.deletedAt !== null;

  return {
    order,
    vendorEmail: isVendorDeleted ? order.vendorSnapshot.email : vendor.email,
    isVendorDeleted,
    statusEvents: await repositories.statusEvents.listByOrderId(orderId),
    receipts: await repositories.receipts.listByOrderId(orderId),
  };
}
