import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { getCurrencySymbol } from '@/domain/currencies';
import { formatLineItemInput, getLineItemSchema } from '@/domain/lineItem';
import type { PurchasedItem } from '@/domain/purchasedItem';
import { useDraftField } from '@/store/storeHooks';

import { ItemSuggestions } from './ItemSuggestions';
import { LineItemActionBar } from './LineItemActionBar';
import { PreviousTaxButton } from './PreviousTaxButton';
import { RateChangeNotice } from './RateChangeNotice';

const EMPTY_LINE_ITEM = { description: '', quantity: '1', unit: '', rate: '', taxPercent: '0' };

interface LineItemFormProps {
  /** Without it, the form adds a line. */
  lineItemId?: string;
  onAddAnother: () => void;
}

export function LineItemForm({ lineItemId, onAddAnother }: LineItemFormProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSep } = useActiveBusiness().business;
  const currency = useDraftField('currency');
  const lineItem = useDraftField('lineItems').find(({ id }) => id === lineItemId);

  const schema = getLineItemSchema(decimalSep);
  const defaultValues = formatLineItemInput(lineItem ?? EMPTY_LINE_ITEM, decimalSep);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { control } = form;
  const input = { ...defaultValues, ...useWatch({ control }) };
  const quantity = schema.shape.quantity.safeParse(input.quantity).data;
  const rate = schema.shape.rate.safeParse(input.rate).data;

  function applySuggestion(item: PurchasedItem): void {
    const suggestedInput = formatLineItemInput(item, decimalSep);
    const suggestedRate = item.currency === currency ? suggestedInput.rate : input.rate;

    form.setValues({ ...suggestedInput, quantity: input.quantity, rate: suggestedRate }, { shouldDirty: true });
    form.clearErrors();
    form.setFocus('quantity');
  }

  return (
    <>
      <ScreenScrollView>
        <FormField
          control={control}
          name="description"
          label={t('lineItems.description')}
          multiline
          autoFocus={!lineItem}
        />
        <ItemSuggestions description={input.description} onSelect={applySuggestion} />
        <FieldRow>
          <FormField control={control} name="quantity" label={t('lineItems.quantity')} decimalSep={decimalSep} />
          <FormField
            control={control}
            name="unit"
            label={t('lineItems.unit')}
            placeholder={t('lineItems.unitPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldRow>
        <FieldRow>
          <FormField
            control={control}
            name="rate"
            label={t('lineItems.rate')}
            prefix={getCurrencySymbol(currency)}
            decimalSep={decimalSep}
          />
          <FormField
            control={control}
            name="taxPercent"
            label={t('lineItems.taxPercent')}
            decimalSep={decimalSep}
            returnKeyType="done"
          />
        </FieldRow>
        {!lineItem && input.taxPercent === '0' && (
          <PreviousTaxButton onPress={(text) => form.setValue('taxPercent', text, { shouldDirty: true })} />
        )}
        {rate !== undefined && <RateChangeNotice description={input.description} unit={input.unit} rate={rate} />}
      </ScreenScrollView>
      <LineItemActionBar form={form} lineItem={lineItem} quantity={quantity} rate={rate} onAddAnother={onAddAnother} />
    </>
  );
}
