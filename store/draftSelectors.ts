import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { DecimalSeparator } from '@/domain/numberFormat';
import { convertDraftToPrintableOrder, type DraftErrors, type OrderDraft, validateDraft } from '@/domain/orderDraft';
import { ERROR_CODES } from '@/domain/validation';

import type { orderDraftSlice } from './orderDraftSlice';

export interface DraftRootState {
  orderDraft: ReturnType<typeof orderDraftSlice.reducer>;
}

/** For components inside `DraftGate`. */
export function selectDraft({ orderDraft }: DraftRootState): OrderDraft {
  if (!orderDraft.draft) {
    throw new Error('No draft is open: orderDraft.draft is null');
  }
  return orderDraft.draft;
}

/** Returns the open draft when it has unsaved changes, and otherwise null. */
export function selectUnsavedDraft({ orderDraft: { draft, baseline } }: DraftRootState): OrderDraft | null {
  return shallowEqual(draft, baseline) ? null : draft;
}

const selectDecimalSep = (_state: DraftRootState, decimalSep: DecimalSeparator): DecimalSeparator => decimalSep;

export const selectPrintableOrder = createSelector([selectDraft, selectDecimalSep], convertDraftToPrintableOrder);

/** A missing vendor or item is an error only after an attempt to save. */
export const selectDraftErrors = createSelector(
  [selectDraft, (state: DraftRootState) => state.orderDraft, selectDecimalSep],
  (draft, { hasAttemptedSave, rejectedNumber }, decimalSep): DraftErrors => {
    const errors = validateDraft(draft, decimalSep);
    if (draft.number === rejectedNumber) {
      errors.number = ERROR_CODES.orderNumberUsed;
    }
    return hasAttemptedSave ? errors : { ...errors, vendorId: undefined, lineItems: undefined };
  },
);
