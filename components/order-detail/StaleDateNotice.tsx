import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStatusChange } from '@/components/orders/useStatusChange';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useToast } from '@/contexts/ToastContext';
import type { PurchaseOrder } from '@/domain/order';
import { isRescheduled, suggestExpectedDate } from '@/domain/orderStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useUpdateOrderMutation } from '@/store/orderApi';

/** Offers a new expected date for a duplicate whose copied date has passed. */
export function StaleDateNotice({ order }: { order: PurchaseOrder }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [updateOrder] = useUpdateOrderMutation();
  const { offerReturnToPending } = useStatusChange(order.id);
  const showToast = useToast();
  const today = useToday();
  const suggestedDate = suggestExpectedDate(order, today);

  const accept = useAsyncAction(t('errors.saveFailed'), async () => {
    await updateOrder({ orderId: order.id, expectedDate: suggestedDate }).unwrap();
    showToast(t('orders.staleDate.saved'));
    if (isRescheduled(order, suggestedDate, today)) {
      await offerReturnToPending();
    }
  });

  if (!suggestedDate || !order.expectedDate) {
    return null;
  }

  return (
    <Notice
      icon="calendar"
      message={t('orders.staleDate.message', { date: formatDate(order.expectedDate) })}
      action={
        <TextButton
          label={t('orders.staleDate.action', { date: formatDate(suggestedDate) })}
          isLoading={accept.isRunning}
          onPress={accept.run}
        />
      }
    />
  );
}
