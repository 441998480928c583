import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecimalField } from '@/components/ui/DecimalField';
import { StepperRow } from '@/components/ui/StepperRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatLineItemInput, getLineItemSchema, type LineItemInput } from '@/domain/lineItem';
import type { PurchasedItem } from '@/domain/purchasedItem';
import { findErrorCode } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftField } from '@/store/storeHooks';

import { useUnitRateFormatter } from './useUnitRateFormatter';

interface ReorderRowProps {
  item: PurchasedItem;
  /** Undefined while the item is not selected. */
  input: LineItemInput | undefined;
  onChange: (input: LineItemInput | null) => void;
}

export function ReorderRow({ item, input, onChange }: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSep } = useActiveBusiness().business;
  const { formatNumber } = useFormatter();
  const formatUnitRate = useUnitRateFormatter();
  const currency = useDraftField('currency');
  const fieldSchemas = getLineItemSchema(decimalSep).shape;
  // A rate from another currency is never filled in, so the row asks for one.
  const needsRate = item.currency !== currency;

  function changeQuantity(quantity: string | null): void {
    const initialInput = formatLineItemInput({ ...item, rate: needsRate ? '' : item.rate }, decimalSep);
    onChange(quantity === null ? null : { ...(input ?? initialInput), quantity });
  }

  return (
    <StepperRow
      name={item.description}
      caption={`${formatUnitRate(item)} · ${t('lineItems.several.lastQuantity', { quantity: formatNumber(item.quantity) })}`}
      text={input?.quantity ?? null}
      initialQuantity={item.quantity}
      errorCode={input && findErrorCode(fieldSchemas.quantity, input.quantity)}
      decimalSep={decimalSep}
      onChange={changeQuantity}
    >
      {input && needsRate && (
        <DecimalField
          label={t('lineItems.several.rateInCurrency', { currency })}
          value={input.rate}
          errorCode={findErrorCode(fieldSchemas.rate, input.rate)}
          onChangeText={(rate) => onChange({ ...input, rate })}
          decimalSep={decimalSep}
          returnKeyType="done"
        />
      )}
    </StepperRow>
  );
}
