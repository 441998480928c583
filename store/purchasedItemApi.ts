import type { PurchasedItemFilter } from '@/database/repositories/PurchasedItemRepository';
import { LIMITS } from '@/domain/limits';
import type { PurchasedItem } from '@/domain/purchasedItem';
import { suggestItems } from '@/services/drafts/suggestItems';

import { api, readDatabase } from './api';

export const purchasedItemApi = api.injectEndpoints({
  endpoints: (build) => ({
    suggestItems: build.query<PurchasedItem[], PurchasedItemFilter>({
      queryFn: readDatabase(suggestItems),
      providesTags: ['Order'],
    }),
    listPurchasedItems: build.query<PurchasedItem[], PurchasedItemFilter>({
      queryFn: readDatabase(({ purchasedItems }, filter) => purchasedItems.list(filter, LIMITS.lineItemCount)),
      providesTags: ['Order'],
    }),
  }),
});

export const { useSuggestItemsQuery, useListPurchasedItemsQuery } = purchasedItemApi;
