import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { PrintableOrder } from '@/domain/order';
import type { ValidatedField } from '@/domain/orderDraft';
import { selectDraftErrors, selectPrintableOrder } from '@/store/draftSelectors';
import { useAppSelector } from '@/store/storeHooks';

/** Changes at every edit of the draft. */
export function usePrintableDraft(): PrintableOrder {
  const { business } = useActiveBusiness();
  return useAppSelector((state) => selectPrintableOrder(state, business.decimalSep));
}

export function useDraftError(field: ValidatedField): string | undefined {
  const { business } = useActiveBusiness();
  return useAppSelector((state) => selectDraftErrors(state, business.decimalSep)[field]);
}
