import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { LIMITS } from '@/domain/limits';
import type { LineItemDetails } from '@/domain/lineItem';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

/** Returns a function that adds lines to the draft. Past the line limit, it explains why and returns false. */
export function useLineItemAddition(): (lineItems: LineItemDetails[]) => boolean {
  const { t } = useTranslation();
  const { generateId } = useDependencies();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const lineCount = useDraftField('lineItems').length;

  return (lineItems) => {
    if (lineCount + lineItems.length > LIMITS.lineItemCount) {
      void requestConfirmation({
        icon: 'alert-triangle',
        title: t('lineItems.limitTitle'),
        message: t('validation.tooManyLineItems', { replace: LIMITS }),
        confirmLabel: t('common.ok'),
      });
      return false;
    }

    dispatch(draftActions.addLineItems(lineItems.map((details) => ({ ...details, id: generateId() }))));
    showToast(t('lineItems.added', { count: lineItems.length }));
    return true;
  };
}
