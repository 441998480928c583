import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StepperRow } from '@/components/ui/StepperRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { getLineItemSchema, type LineItemDetails } from '@/domain/lineItem';
import { calculateLineTotal } from '@/domain/totals';
import { findErrorCode } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftField } from '@/store/storeHooks';

export function ImportedLineItemRow({ lineItem }: { lineItem: LineItemDetails }): ReactElement {
  const { formatAmount, formatQuantity, formatRate } = useFormatter();
  const currency = useDraftField('currency');
  const taxSuffix = useTaxSuffix(lineItem);

  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3 px-4 py-3">
      <View className="shrink grow basis-32">
        <AppText weight="semibold" numberOfLines={3}>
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

interface PriceListRowProps {
  lineItem: LineItemDetails;
  /** Null while the row is not selected. */
  quantityText: string | null;
  onChange: (quantityText: string | null) => void;
}

export function PriceListRow({ lineItem, quantityText, onChange }: PriceListRowProps): ReactElement {
  const { decimalSep } = useActiveBusiness().business;
  const { formatRate } = useFormatter();
  const currency = useDraftField('currency');
  const taxSuffix = useTaxSuffix(lineItem);
  const quantitySchema = getLineItemSchema(decimalSep).shape.quantity;

  return (
    <StepperRow
      name={lineItem.description}
      caption={[formatRate(lineItem.rate, currency), lineItem.unit].filter(Boolean).join(' / ') + taxSuffix}
      text={quantityText}
      initialQuantity={lineItem.quantity}
      errorCode={quantityText === null ? undefined : findErrorCode(quantitySchema, quantityText)}
      decimalSep={decimalSep}
      onChange={onChange}
    />
  );
}

function useTaxSuffix({ taxPercent }: LineItemDetails): string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return taxPercent === '0' ? '' : ` · ${t('lineItems.taxSuffix', { percent: formatPercent(taxPercent) })}`;
}
