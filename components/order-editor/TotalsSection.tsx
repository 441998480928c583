import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { buildTotalRows } from '@/documents/order/buildTotalRows';
import { getCurrencySymbol } from '@/domain/currencies';
import { calculateMemoizedTotals } from '@/domain/totals';
import { DOCUMENT_LABELS } from '@/services/documents/documentLabels';
import { useDraftField } from '@/store/storeHooks';

import { DiscountTypeButton } from './DiscountTypeButton';
import { DraftField } from './DraftField';
import { usePrintableDraft } from './draftHooks';

export function TotalsSection(): ReactElement {
  const { t } = useTranslation();
  const currencySymbol = getCurrencySymbol(useDraftField('currency'));

  return (
    <>
      <FieldRow>
        <DraftField
          name="discountText"
          label={t('editor.discount')}
          placeholder="0"
          isDecimal
          trailing={<DiscountTypeButton currencySymbol={currencySymbol} />}
        />
        <DraftField
          name="shippingText"
          label={t('editor.shipping')}
          placeholder="0"
          isDecimal
          prefix={currencySymbol}
          returnKeyType="done"
        />
      </FieldRow>
      <TotalsCard />
    </>
  );
}

function TotalsCard(): ReactElement {
  const { business } = useActiveBusiness();
  const order = usePrintableDraft();
  const { summaryRows, total } = buildTotalRows(order, calculateMemoizedTotals(order), business, DOCUMENT_LABELS);

  return (
    <Card>
      <View className="gap-1.5 p-4">
        {summaryRows.map(({ label, text }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${text}`}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <AppText color="foregroundMuted">{label}</AppText>
            <AppText weight="medium" className="ml-auto shrink">
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <View
        accessible
        role="group"
        aria-label={`${total.label}, ${total.text}`}
        className="flex-row flex-wrap items-center justify-between gap-x-3 bg-accentSubtle px-4 py-3"
      >
        <AppText variant="label">{total.label}</AppText>
        <AppText variant="title" className="ml-auto shrink">
          {total.text}
        </AppText>
      </View>
    </Card>
  );
}
