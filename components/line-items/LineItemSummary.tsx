import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LineItemDetails } from '@/domain/lineItem';
import { calculateLineTotal } from '@/domain/totals';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftField } from '@/store/storeHooks';

/** A line's description, calculation and amount, in the currency of the open draft. */
export function LineItemSummary({ lineItem }: { lineItem: LineItemDetails }): ReactElement {
  const { formatAmount, formatQuantity, formatRate } = useFormatter();
  const currency = useDraftField('currency');
  const taxSuffix = useTaxSuffix(lineItem);

  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="shrink grow basis-32">
        <AppText weight="semibold" numberOfLines={2}>
          {lineItem.description}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {`${formatQuantity(lineItem.quantity, lineItem.unit)} × ${formatRate(lineItem.rate, currency)}${taxSuffix}`}
        </AppText>
      </View>
      <AppText variant="label" className="ml-auto shrink">
        {formatAmount(calculateLineTotal(lineItem), currency)}
      </AppText>
    </View>
  );
}

/** Returns " · 8% tax", or empty text for a line without tax. */
export function useTaxSuffix({ taxPercent }: LineItemDetails): string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  return taxPercent === '0' ? '' : ` · ${t('lineItems.taxSuffix', { percent: formatPercent(taxPercent) })}`;
}
