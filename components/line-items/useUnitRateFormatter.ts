import type { PurchasedItem } from '@/domain/purchasedItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftField } from '@/store/storeHooks';

/** Formats a rate as "$18.75 / kg". It names the currency when that is not the draft's. */
export function useUnitRateFormatter(): (item: Pick<PurchasedItem, 'rate' | 'currency' | 'unit'>) => string {
  const { formatRate } = useFormatter();
  const draftCurrency = useDraftField('currency');

  return ({ rate, currency, unit }) => {
    const currencySuffix = currency === draftCurrency ? '' : ` (${currency})`;
    return [formatRate(rate, currency) + currencySuffix, unit].filter(Boolean).join(' / ');
  };
}
