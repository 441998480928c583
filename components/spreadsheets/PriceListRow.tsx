import type { ReactElement } from 'react';

import { useTaxSuffix } from '@/components/line-items/LineItemSummary';
import { useUnitRateFormatter } from '@/components/line-items/useUnitRateFormatter';
import { StepperRow } from '@/components/ui/StepperRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { getLineItemSchema, type LineItemDetails } from '@/domain/lineItem';
import { findErrorCode } from '@/domain/validation';
import { useDraftField } from '@/store/storeHooks';

interface PriceListRowProps {
  lineItem: LineItemDetails;
  /** Null while the row is not selected. */
  quantityText: string | null;
  onChange: (quantityText: string | null) => void;
}

export function PriceListRow({ lineItem, quantityText, onChange }: PriceListRowProps): ReactElement {
  const { decimalSep } = useActiveBusiness().business;
  const formatUnitRate = useUnitRateFormatter();
  const currency = useDraftField('currency');
  const taxSuffix = useTaxSuffix(lineItem);
  const quantitySchema = getLineItemSchema(decimalSep).shape.quantity;

  return (
    <StepperRow
      name={lineItem.description}
      caption={formatUnitRate({ ...lineItem, currency }) + taxSuffix}
      text={quantityText}
      initialQuantity={lineItem.quantity}
      errorCode={quantityText === null ? undefined : findErrorCode(quantitySchema, quantityText)}
      decimalSep={decimalSep}
      onChange={onChange}
    />
  );
}
