import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

export function DiscountTypeButton({ currencySymbol }: { currencySymbol: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const discountType = useDraftField('discountType');
  const sheet = useDisclosure();

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('editor.discountType')}, ${t(`editor.discountTypes.${discountType}`)}`}
        onPress={sheet.open}
        className="min-h-11 flex-row items-center gap-1 pl-1 pr-3 active:opacity-60"
      >
        <AppText variant="label" weight="medium" color="foregroundMuted">
          {discountType === 'percent' ? '%' : currencySymbol}
        </AppText>
        <Icon name="chevron-down" size={18} color="foregroundMuted" />
      </Pressable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('editor.discountType')}
        options={[
          { value: 'percent', icon: 'percent', label: t('editor.discountTypes.percent') },
          { value: 'amount', icon: 'tag', label: t('editor.discountTypes.amount') },
        ]}
        selectedValue={discountType}
        onSelect={(value) => dispatch(draftActions.updateDraft({ discountType: value }))}
      />
    </>
  );
}
