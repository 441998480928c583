import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import type { LineItem } from '@/domain/lineItem';
import { selectDraft } from '@/store/draftSelectors';
import { orderApi } from '@/store/orderApi';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppStore } from '@/store/storeHooks';

/** Returns a function that asks, removes the line from the draft, and resolves to whether it did. */
export function useLineItemRemoval(): (lineItem: LineItem) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return async ({ id, description }) => {
    // Every row calls this hook, so it reads the receipts on demand instead of subscribing.
    const orderId = selectDraft(store.getState()).id;
    const { data: record } = await store.dispatch(
      orderApi.endpoints.getOrderRecord.initiate(orderId, { subscribe: false }),
    );
    const hasReceipts = record?.receipts.some((receipt) => receipt.lines.some((line) => line.lineItemId === id));

    const answer = await requestConfirmation({
      icon: 'trash-2',
      title: t('lineItems.removal.title', { description }),
      message: hasReceipts ? t('lineItems.removal.receivedMessage') : t('lineItems.removal.message'),
      confirmLabel: t('common.remove'),
      declineLabel: t('common.keep'),
      isDestructive: true,
    });
    if (answer === 'confirmed') {
      store.dispatch(draftActions.removeLineItem(id));
    }
    return answer === 'confirmed';
  };
}
