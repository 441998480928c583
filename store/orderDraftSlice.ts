import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attachment } from '@/domain/attachment';
import type { CurrencyCode } from '@/domain/currencies';
import type { LineItem } from '@/domain/lineItem';
import type { OrderDraft } from '@/domain/orderDraft';

interface OrderDraftState {
  /** Null while no editor is open. */
  draft: OrderDraft | null;
  /** The draft when it had no unsaved changes. Null for a recovered draft. */
  baseline: OrderDraft | null;
  hasAttemptedSave: boolean;
  /** The order number that the last save rejected as already used. */
  rejectedNumber: string | null;
  /** Whether the last write of the copy for draft recovery failed. */
  hasPersistenceFailed: boolean;
}

const initialState: OrderDraftState = {
  draft: null,
  baseline: null,
  hasAttemptedSave: false,
  rejectedNumber: null,
  hasPersistenceFailed: false,
};

/** Creates a reducer that edits the open draft. An action that arrives after the editor closed is ignored. */
function createDraftReducer<Payload>(editDraft: (draft: OrderDraft, payload: Payload) => void) {
  return (state: OrderDraftState, action: PayloadAction<Payload>): void => {
    if (state.draft) {
      editDraft(state.draft, action.payload);
    }
  };
}

export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState,
  reducers: {
    openDraft: (_state, { payload: draft }: PayloadAction<OrderDraft>) => ({ ...initialState, draft, baseline: draft }),
    recoverDraft: (_state, { payload: draft }: PayloadAction<OrderDraft>) => ({ ...initialState, draft }),
    closeDraft: () => initialState,

    /** After a save or a discard, nothing is left to recover. */
    resetBaseline(state) {
      state.baseline = state.draft;
    },
    setPersistenceFailed(state, { payload: hasFailed }: PayloadAction<boolean>) {
      state.hasPersistenceFailed = hasFailed;
    },
    recordSaveAttempt(state) {
      state.hasAttemptedSave = true;
    },
    rejectNumber(state, { payload: orderNumber }: PayloadAction<string>) {
      state.rejectedNumber = orderNumber;
    },

    updateDraft: createDraftReducer((draft, changes: Partial<OrderDraft>) => {
      Object.assign(draft, changes);
    }),
    preselectCurrency: createDraftReducer((draft, currency: CurrencyCode) => {
      if (draft.isNew && draft.lineItems.length === 0) {
        draft.currency = currency;
      }
    }),

    addLineItems: createDraftReducer((draft, lineItems: LineItem[]) => {
      draft.lineItems.push(...lineItems);
    }),
    updateLineItem: createDraftReducer((draft, { index, changes }: { index: number; changes: Partial<LineItem> }) => {
      Object.assign(draft.lineItems[index] ?? {}, changes);
    }),
    removeLineItem: createDraftReducer((draft, lineItemId: string) => {
      draft.lineItems = draft.lineItems.filter(({ id }) => id !== lineItemId);
    }),
    moveLineItem: createDraftReducer((draft, { from, to }: { from: number; to: number }) => {
      const movedItems = draft.lineItems.splice(from, 1);
      draft.lineItems.splice(to, 0, ...movedItems);
    }),

    addAttachment: createDraftReducer((draft, attachment: Attachment) => {
      draft.attachments.push(attachment);
    }),
    removeAttachment: createDraftReducer((draft, attachmentId: string) => {
      draft.attachments = draft.attachments.filter(({ id }) => id !== attachmentId);
    }),
  },
});

export const draftActions = orderDraftSlice.actions;
