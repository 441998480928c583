import { useMemo } from 'react';

import type { QueryState } from '@/components/ui/QueryFallback';
import type { OrderFilter, OrderSummary } from '@/domain/orderSummary';
import { useListOrdersInfiniteQuery } from '@/store/orderListApi';

interface PagedOrders {
  /** Undefined before the first result and after an error. It keeps the previous filter's orders while loading. */
  orders: OrderSummary[] | undefined;
  query: QueryState;
  loadNextPage: () => void;
}

export function usePagedOrders(filter: OrderFilter): PagedOrders {
  const query = useListOrdersInfiniteQuery(filter);
  const { data, isError, hasNextPage, fetchNextPage } = query;
  const orders = useMemo(() => (isError ? undefined : data?.pages.flat()), [data, isError]);

  function loadNextPage(): void {
    if (hasNextPage) {
      void fetchNextPage();
    }
  }

  return { orders, query, loadNextPage };
}
