import type { OrderCursor } from '@/database/repositories/OrderListRepository';
import type { OrderFilter, OrderSummary, StatusCounts } from '@/domain/orderSummary';

import { api, readDatabase } from './api';

const PAGE_SIZE = 40;

export const orderListApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery<OrderSummary[], OrderFilter, OrderCursor | null>({
      queryFn: readDatabase(({ orderList }, { queryArg, pageParam }) =>
        orderList.listPage(queryArg, PAGE_SIZE, pageParam),
      ),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => (lastPage.length === PAGE_SIZE ? lastPage.at(-1) : undefined),
      },
      providesTags: ['Order'],
    }),
    countOrders: build.query<StatusCounts, Omit<OrderFilter, 'status'>>({
      queryFn: readDatabase(({ orderList }, filter) => orderList.countByStatus(filter)),
      providesTags: ['Order'],
    }),
  }),
});

export const { useListOrdersInfiniteQuery, useCountOrdersQuery } = orderListApi;
