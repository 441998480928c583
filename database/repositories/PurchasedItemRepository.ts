import type { CurrencyCode } from '@/domain/currencies';
import type { PurchasedItem } from '@/domain/purchasedItem';

export interface PurchasedItemFilter {
  businessId: string;
  /** A purchase in this currency is returned in preference to a later one in another currency. */
  currency: CurrencyCode;
  /** The order that is being edited, whose own lines are no history. */
  excludedOrderId: string;
  vendorId?: string;
  itemKey?: string;
  searchText?: string;
}

export interface PurchasedItemRepository {
  /** Returns the last purchase of each item from each vendor, most frequent first, without canceled orders. */
  list(filter: PurchasedItemFilter, limit: number): Promise<PurchasedItem[]>;
}
