import { useTranslation } from 'react-i18next';

import type { LineProgress } from '@/domain/receipt';
import { useFormatter } from '@/hooks/useFormatter';

/** Formats a line's progress as "20 of 30 kg · 10 to come". */
export function useProgressFormatter(): (progress: LineProgress) => string {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();

  return ({ lineItem, receivedQuantity, outstandingQuantity, extraQuantity }) => {
    const isPartlyReceived = receivedQuantity !== '0' && outstandingQuantity !== '0';
    const parts = [
      t('receiving.lineProgress', {
        received: formatNumber(receivedQuantity),
        ordered: formatQuantity(lineItem.quantity, lineItem.unit),
      }),
      isPartlyReceived && t('receiving.outstanding', { quantity: formatNumber(outstandingQuantity) }),
      extraQuantity !== '0' && t('receiving.extra', { quantity: formatNumber(extraQuantity) }),
    ];
    return parts.filter(Boolean).join(' · ');
  };
}
