import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { DraftSource } from '@/services/drafts/createDraft';
import { useCreateDraftMutation } from '@/store/draftApi';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export function useOpenOrderEditor(): AsyncAction<[source: Omit<DraftSource, 'businessId'>]> {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const dispatch = useAppDispatch();
  const [createDraft] = useCreateDraftMutation();

  return useAsyncAction(t('errors.openFailed'), async (source) => {
    const draft = await createDraft({ ...source, businessId: business.id }).unwrap();
    dispatch(draftActions.openDraft(draft));
    router.navigate('/order-editor');
  });
}
