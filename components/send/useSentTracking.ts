import { useTranslation } from 'react-i18next';

import { type ConfirmationAnswer, useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import type { MailResult } from '@/device/MailComposer';
import type { PurchaseOrder } from '@/domain/order';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateOrderMutation } from '@/store/orderApi';

interface SentTracking {
  recordMailResult: (result: MailResult) => Promise<void>;
  recordShareResult: () => Promise<void>;
}

/** Writes `sentAt`, and asks the user where the platform does not report whether the order was sent. */
export function useSentTracking({ id, number }: PurchaseOrder, onSent: () => void): SentTracking {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [updateOrder] = useUpdateOrderMutation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const markAsSent = useAsyncAction(t('errors.saveFailed'), async () => {
    await updateOrder({ orderId: id, sentAt: clock.getCurrentTime().toISOString() }).unwrap();
    showToast(t('send.sent', { number }));
    onSent();
  });

  function askWhetherSent(): Promise<ConfirmationAnswer> {
    return requestConfirmation({
      icon: 'send',
      title: t('send.question.title'),
      message: t('send.question.message', { number }),
      confirmLabel: t('send.question.confirm'),
      declineLabel: t('send.question.decline'),
    });
  }

  return {
    async recordMailResult(result) {
      // After the composer, only "No" withholds sentAt.
      const isSent = result === 'unknown' ? (await askWhetherSent()) !== 'declined' : result === 'sent';
      if (isSent) {
        await markAsSent.run();
      }
    },

    async recordShareResult() {
      // A share sheet also saves and prints, so only "Yes" writes sentAt.
      if ((await askWhetherSent()) === 'confirmed') {
        await markAsSent.run();
      }
    },
  };
}
