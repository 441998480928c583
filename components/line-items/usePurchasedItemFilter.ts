import type { PurchasedItemFilter } from '@/database/repositories/PurchasedItemRepository';
import { useDraftField } from '@/store/storeHooks';

/** Selects the purchase history of the open draft's vendor, or of every vendor while the draft has none. */
export function usePurchasedItemFilter(): PurchasedItemFilter {
  return {
    businessId: useDraftField('businessId'),
    vendorId: useDraftField('vendorId') ?? undefined,
    currency: useDraftField('currency'),
    excludedOrderId: useDraftField('id'),
  };
}
