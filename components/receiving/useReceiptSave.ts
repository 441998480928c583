import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStatusChange } from '@/components/orders/useStatusChange';
import { closeScreen } from '@/components/ui/closeScreen';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import type { CalendarDate } from '@/domain/dates';
import type { PurchaseOrder } from '@/domain/order';
import type { GoodsReceipt } from '@/domain/receipt';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useAddReceiptMutation } from '@/store/receiptApi';

/** Saves a delivery, and offers to complete the order when everything has arrived. */
export function useReceiptSave(
  order: PurchaseOrder,
  hasUnsavedChanges: boolean,
): AsyncAction<[Pick<GoodsReceipt, 'receivedDate' | 'lines'>]> {
  const { t } = useTranslation();
  const { generateId } = useDependencies();
  const { formatDate } = useFormatter();
  const [addReceipt] = useAddReceiptMutation();
  const { changeStatus } = useStatusChange(order.id);
  const { disableGuard } = useDiscardGuard(hasUnsavedChanges);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [receiptId] = useState(generateId);

  async function offerCompletion(completedDate: CalendarDate): Promise<void> {
    const answer = await requestConfirmation({
      icon: 'check',
      title: t('receiving.completion.title'),
      message: t('receiving.completion.message', { number: order.number, date: formatDate(completedDate) }),
      confirmLabel: t('receiving.completion.confirm'),
      declineLabel: t('common.notNow'),
    });
    if (answer === 'confirmed') {
      await changeStatus({ status: 'completed', completedDate });
    }
  }

  return useAsyncAction(t('errors.saveFailed'), async (delivery) => {
    const { suggestedCompletionDate } = await addReceipt({ ...delivery, id: receiptId, orderId: order.id }).unwrap();
    disableGuard();
    showToast(t('receiving.saved'));

    if (suggestedCompletionDate) {
      await offerCompletion(suggestedCompletionDate);
    }
    closeScreen();
  });
}
