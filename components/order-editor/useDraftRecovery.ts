import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useActivateBusinessMutation } from '@/store/businessApi';
import { useDiscardDraftMutation, useLazyGetStoredDraftQuery } from '@/store/draftApi';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

/** At the start, offers to continue or discard the draft that was open when the app ended. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [getStoredDraft] = useLazyGetStoredDraftQuery();
  const [discardDraft] = useDiscardDraftMutation();
  const [activateBusiness] = useActivateBusinessMutation();
  const requestConfirmation = useConfirmation();

  const recovery = useAsyncAction(t('errors.openFailed'), async () => {
    const draft = await getStoredDraft().unwrap();
    if (!draft) {
      return;
    }

    const answer = await requestConfirmation({
      icon: 'file-text',
      title: t('editor.recovery.title'),
      message: t('editor.recovery.message', { number: draft.number }),
      confirmLabel: t('editor.recovery.confirm'),
      declineLabel: t('common.discard.confirm'),
    });
    if (answer === 'declined') {
      await discardDraft(draft).unwrap();
      return;
    }

    // Dismissing the question also continues, because the next draft would overwrite this one.
    await activateBusiness(draft.businessId).unwrap();
    dispatch(draftActions.recoverDraft(draft));
    router.navigate('/order-editor');
  });

  const runRecovery = useEffectEvent(recovery.run);
  useEffect(() => void runRecovery(), []);
}
