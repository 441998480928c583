import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import type { PurchaseOrder } from '@/domain/order';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useDeleteOrderMutation, useDuplicateOrderMutation } from '@/store/orderApi';

interface OrderActions {
  duplicate: AsyncAction<[orderId: string]>;
  requestDeletion: (order: Pick<PurchaseOrder, 'id' | 'number'>, onDeleted?: () => void) => Promise<void>;
}

/** The actions that the list's menu and the order detail share. */
export function useOrderActions(): OrderActions {
  const { t } = useTranslation();
  const [duplicateOrder] = useDuplicateOrderMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const deletion = useDeleteAction();
  const showToast = useToast();

  const duplicate = useAsyncAction(t('errors.saveFailed'), async (orderId: string) => {
    const { id, number } = await duplicateOrder(orderId).unwrap();
    showToast(t('orders.actions.duplicated', { number }));
    router.push(`/orders/${id}`);
  });

  return {
    duplicate,
    requestDeletion: (order, onDeleted) =>
      deletion.run({
        name: order.number,
        consequences: t('orders.actions.deleteMessage'),
        deleteRecord: () => deleteOrder(order.id).unwrap(),
        onDeleted,
      }),
  };
}
