import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { StatusChange } from '@/services/orders/statusChanges';
import { useChangeOrderStatusMutation } from '@/store/orderApi';

interface StatusActions {
  changeStatus: (change: Omit<StatusChange, 'orderId'>) => Promise<void>;
  /** For a delayed order that has a new expected date. */
  offerReturnToPending: () => Promise<void>;
}

export function useStatusChange(orderId: string): StatusActions {
  const { t } = useTranslation();
  const [changeOrderStatus] = useChangeOrderStatusMutation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const { run: changeStatus } = useAsyncAction(
    t('errors.saveFailed'),
    async (change: Omit<StatusChange, 'orderId'>) => {
      await changeOrderStatus({ ...change, orderId }).unwrap();
      showToast(t('orders.statusChanged', { status: t(`orders.status.${change.status}`) }));
    },
  );

  async function offerReturnToPending(): Promise<void> {
    const answer = await requestConfirmation({
      icon: 'clock',
      title: t('orders.rescheduled.title'),
      message: t('orders.rescheduled.message'),
      confirmLabel: t('orders.rescheduled.confirm'),
      declineLabel: t('orders.rescheduled.decline'),
    });
    if (answer === 'confirmed') {
      await changeStatus({ status: 'pending' });
    }
  }

  return { changeStatus, offerReturnToPending };
}
