import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStatusChange } from '@/components/orders/useStatusChange';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useToast } from '@/contexts/ToastContext';
import { convertDraftToOrder, VALIDATED_FIELDS, type ValidatedField, validateDraft } from '@/domain/orderDraft';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDiscardDraftMutation } from '@/store/draftApi';
import { selectDraft, selectUnsavedDraft } from '@/store/draftSelectors';
import { useSaveOrderMutation } from '@/store/orderApi';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppSelector, useAppStore, useDraftField } from '@/store/storeHooks';

/** Guards the draft's unsaved changes, and returns the action that validates and saves it. */
export function useDraftSave(onInvalidField: (field: ValidatedField) => void): AsyncAction<[{ shouldSend: boolean }]> {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const store = useAppStore();
  const [saveOrder] = useSaveOrderMutation();
  const [discardDraft] = useDiscardDraftMutation();
  const { offerReturnToPending } = useStatusChange(useDraftField('id'));
  const showToast = useToast();

  const discard = useAsyncAction(t('errors.deleteFailed'), () => {
    store.dispatch(draftActions.resetBaseline());
    return discardDraft(selectDraft(store.getState())).unwrap();
  });
  const hasUnsavedChanges = useAppSelector((state) => selectUnsavedDraft(state) !== null);
  const { disableGuard } = useDiscardGuard(hasUnsavedChanges, discard.run);

  return useAsyncAction(t('errors.saveFailed'), async ({ shouldSend }) => {
    const draft = selectDraft(store.getState());
    store.dispatch(draftActions.recordSaveAttempt());

    const errors = validateDraft(draft, business.decimalSep);
    const invalidField = VALIDATED_FIELDS.find((field) => errors[field]);
    if (invalidField) {
      return onInvalidField(invalidField);
    }

    const order = convertDraftToOrder(draft, business.decimalSep);
    const result = await saveOrder(order).unwrap();
    if (result === 'numberUsed') {
      store.dispatch(draftActions.rejectNumber(draft.number));
      return onInvalidField('number');
    }

    store.dispatch(draftActions.resetBaseline());
    disableGuard();
    Keyboard.dismiss();
    showToast(t('editor.saved', { number: order.number }));
    if (result === 'rescheduled') {
      await offerReturnToPending();
    }

    // Returns to the order's detail, or replaces the editor with it when the order is new.
    router.dismissTo({
      pathname: '/orders/[orderId]',
      params: { orderId: order.id, sheet: shouldSend ? 'send' : undefined },
    });
  });
}
