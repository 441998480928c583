import type { Repositories } from '@/database/Database';
import type { PurchasedItemFilter } from '@/database/repositories/PurchasedItemRepository';
import type { PurchasedItem } from '@/domain/purchasedItem';

const MAX_SUGGESTION_COUNT = 4;

/** Lists the matching items of `filter.vendorId` first, then those of other vendors. Each item appears once. */
export async function suggestItems(
  { purchasedItems }: Repositories,
  filter: PurchasedItemFilter,
): Promise<PurchasedItem[]> {
  const vendorItems = filter.vendorId ? await purchasedItems.list(filter, MAX_SUGGESTION_COUNT) : [];
  if (vendorItems.length === MAX_SUGGESTION_COUNT) {
    return vendorItems;
  }

  // The larger limit leaves room for the items that several vendors supply.
  const businessItems = await purchasedItems.list({ ...filter, vendorId: undefined }, 3 * MAX_SUGGESTION_COUNT);

  return [...vendorItems, ...businessItems]
    .filter((item, index, items) => items.findIndex(({ itemKey }) => itemKey === item.itemKey) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}
