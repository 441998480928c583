import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Decimal } from '@/domain/decimal';
import { createItemKey, type LineItemDetails } from '@/domain/lineItem';
import { calculateRateChangePercent } from '@/domain/purchasedItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useListPurchasedItemsQuery } from '@/store/purchasedItemApi';

import { usePurchasedItemFilter } from './usePurchasedItemFilter';

/** Appears when `rate` differs from the last rate that was paid to the draft's vendor in the draft's currency. */
export function RateChangeNotice({
  description,
  unit,
  rate,
}: Pick<LineItemDetails, 'description' | 'unit' | 'rate'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatRate } = useFormatter();
  const filter = usePurchasedItemFilter();
  const itemKey = createItemKey({ description, unit });
  const { currentData: [lastPurchase] = [] } = useListPurchasedItemsQuery(
    { ...filter, itemKey },
    { skip: !filter.vendorId },
  );

  if (lastPurchase?.currency !== filter.currency || new Decimal(rate).eq(lastPurchase.rate)) {
    return null;
  }

  const isHigher = new Decimal(rate).gt(lastPurchase.rate);
  const changePercent = calculateRateChangePercent(lastPurchase.rate, rate);
  const sentences = [
    t('lineItems.rateChange.lastRate', {
      rate: formatRate(lastPurchase.rate, filter.currency),
      date: formatDate(lastPurchase.orderDate),
    }),
    changePercent &&
      t(`lineItems.rateChange.${isHigher ? 'higher' : 'lower'}`, {
        percent: formatPercent(Decimal.abs(changePercent).toFixed()),
      }),
  ];

  return <Notice icon={isHigher ? 'trending-up' : 'trending-down'} message={sentences.filter(Boolean).join(' ')} />;
}
