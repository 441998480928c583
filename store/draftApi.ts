import type { Contact } from '@/domain/contact';
import type { CurrencyCode } from '@/domain/currencies';
import type { OrderDraft } from '@/domain/orderDraft';
import { createDraft, type DraftSource, findLastCurrency } from '@/services/drafts/createDraft';
import { discardDraft } from '@/services/drafts/discardDraft';

import { api, callService, readDatabase, runCommand } from './api';

export const {
  useCreateDraftMutation,
  useDiscardDraftMutation,
  useLazyGetStoredDraftQuery,
  useLazyGetLastCurrencyQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createDraft: build.mutation<OrderDraft, DraftSource>({ queryFn: callService(createDraft) }),
    discardDraft: build.mutation<null, OrderDraft>({ queryFn: runCommand(discardDraft) }),
    getStoredDraft: build.query<OrderDraft | null, void>({ queryFn: readDatabase(({ drafts }) => drafts.find()) }),
    getLastCurrency: build.query<CurrencyCode | null, Contact>({ queryFn: readDatabase(findLastCurrency) }),
  }),
});
