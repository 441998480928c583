import type { OrderDetails } from '@/domain/order';
import { deleteOrder } from '@/services/orders/deleteOrder';
import { duplicateOrder } from '@/services/orders/duplicateOrder';
import { findOrderRecord, type OrderRecord } from '@/services/orders/findOrderRecord';
import { findAvailableNumber } from '@/services/orders/orderNumbers';
import { saveOrder, type SaveOrderResult } from '@/services/orders/saveOrder';
import { changeOrderStatus, delayOverdueOrders, type StatusChange } from '@/services/orders/statusChanges';
import { type OrderUpdate, updateOrder } from '@/services/orders/updateOrder';

import { api, callService, readDatabase, runCommand } from './api';

export const orderApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrderRecord: build.query<OrderRecord | null, string>({
      queryFn: readDatabase(findOrderRecord),
      providesTags: ['Order', 'Contact'],
    }),
    getAvailableNumber: build.query<{ orderNumber: string }, string>({
      queryFn: readDatabase(findAvailableNumber),
      providesTags: ['Order', 'Business'],
    }),
    saveOrder: build.mutation<SaveOrderResult, OrderDetails>({
      queryFn: callService(saveOrder),
      invalidatesTags: ['Order', 'Business'],
    }),
    duplicateOrder: build.mutation<Pick<OrderDetails, 'id' | 'number'>, string>({
      queryFn: callService(duplicateOrder),
      invalidatesTags: ['Order', 'Business'],
    }),
    updateOrder: build.mutation<null, OrderUpdate>({
      queryFn: runCommand(updateOrder),
      invalidatesTags: ['Order'],
    }),
    deleteOrder: build.mutation<null, string>({
      queryFn: runCommand(deleteOrder),
      invalidatesTags: ['Order'],
    }),
    changeOrderStatus: build.mutation<null, StatusChange>({
      queryFn: runCommand(changeOrderStatus),
      invalidatesTags: ['Order'],
    }),
    delayOverdueOrders: build.mutation<number, void>({
      queryFn: callService(delayOverdueOrders),
      invalidatesTags: (delayedCount) => (delayedCount ? ['Order'] : []),
    }),
  }),
});

export const {
  useGetOrderRecordQuery,
  useGetAvailableNumberQuery,
  useSaveOrderMutation,
  useDuplicateOrderMutation,
  useUpdateOrderMutation,
  useDeleteOrderMutation,
  useChangeOrderStatusMutation,
  useDelayOverdueOrdersMutation,
} = orderApi;
