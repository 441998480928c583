import type { GoodsReceipt } from '@/domain/receipt';
import { addReceipt, type AddReceiptResult, deleteReceipt } from '@/services/receiving/receipts';

import { api, callService, runCommand } from './api';

export const { useAddReceiptMutation, useDeleteReceiptMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    addReceipt: build.mutation<AddReceiptResult, Omit<GoodsReceipt, 'createdAt'>>({
      queryFn: callService(addReceipt),
      invalidatesTags: ['Order'],
    }),
    deleteReceipt: build.mutation<null, GoodsReceipt>({
      queryFn: runCommand(deleteReceipt),
      invalidatesTags: ['Order'],
    }),
  }),
});
