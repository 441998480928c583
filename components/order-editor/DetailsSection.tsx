import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/business/CurrencySheet';
import { DATE_FIELD_MIN_WIDTH, DateField } from '@/components/ui/DateField';
import { FieldRow } from '@/components/ui/FieldRow';
import { INPUT_PRESETS } from '@/components/ui/inputPresets';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import type { OrderDraft } from '@/domain/orderDraft';
import { TEMPLATE_IDS } from '@/domain/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

import { DraftField } from './DraftField';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currency = useDraftField('currency');
  const orderDate = useDraftField('orderDate');
  const expectedDate = useDraftField('expectedDate');
  const templateId = useDraftField('templateId');
  const hasLineItems = useDraftField('lineItems').length > 0;
  const currencySheet = useDisclosure();
  const templateSheet = useDisclosure();

  function updateDraft(changes: Partial<OrderDraft>): void {
    dispatch(draftActions.updateDraft(changes));
  }

  const templateOptions = TEMPLATE_IDS.map((value) => ({
    value,
    label: t(`documents.templates.${value}.name`),
    description: t(`documents.templates.${value}.description`),
  }));

  return (
    <Section title={t('editor.details')}>
      <FieldRow>
        <DraftField name="number" label={t('editor.orderNumber')} returnKeyType="done" {...INPUT_PRESETS.code} />
        <SelectField label={t('editor.currency')} value={currency} onPress={currencySheet.open} />
      </FieldRow>
      <FieldRow minFieldWidth={DATE_FIELD_MIN_WIDTH}>
        <DateField
          label={t('editor.orderDate')}
          date={orderDate}
          onChange={(date) => updateDraft({ orderDate: date })}
        />
        <DateField
          label={t('editor.expectedDate')}
          date={expectedDate}
          onChange={(date) => updateDraft({ expectedDate: date })}
          onClear={() => updateDraft({ expectedDate: null })}
        />
      </FieldRow>
      {expectedDate !== null && expectedDate < orderDate && (
        <Notice icon="calendar" message={t('editor.expectedDateWarning')} />
      )}
      <SelectField
        label={t('editor.template')}
        value={t(`documents.templates.${templateId}.name`)}
        onPress={templateSheet.open}
      />

      <CurrencySheet
        isOpen={currencySheet.isOpen}
        onClose={currencySheet.close}
        selectedCurrency={currency}
        notice={hasLineItems ? t('editor.currencyNotice') : undefined}
        onSelect={(code) => updateDraft({ currency: code })}
      />
      <OptionSheet
        isOpen={templateSheet.isOpen}
        onClose={templateSheet.close}
        title={t('editor.template')}
        options={templateOptions}
        selectedValue={templateId}
        onSelect={(id) => updateDraft({ templateId: id })}
      />
    </Section>
  );
}
