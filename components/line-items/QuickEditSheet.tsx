import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DraftTotal } from '@/components/order-editor/EditorActionBar';
import { AppText } from '@/components/ui/AppText';
import { DecimalField } from '@/components/ui/DecimalField';
import { FieldRow } from '@/components/ui/FieldRow';
import { SheetModal, type SheetStateProps } from '@/components/ui/SheetModal';
import { TextButton } from '@/components/ui/TextButton';
import { SCREEN_MARGIN } from '@/constants/designTokens';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatDecimalInput } from '@/domain/decimalInput';
import { getLineItemSchema } from '@/domain/lineItem';
import { selectDraft } from '@/store/draftSelectors';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';

/** Edits quantities and rates over the preview. */
export function QuickEditSheet({ isOpen, onClose }: SheetStateProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const lineCount = useAppSelector((state) => selectDraft(state).lineItems.length);

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} size="compact">
      <View className="flex-row items-center gap-4 border-b border-divider px-5">
        <View className="flex-1">
          <DraftTotal />
        </View>
        <TextButton label={t('common.done')} onPress={onClose} />
      </View>
      <BottomSheetFlatList
        data={Array.from({ length: lineCount }, (_value, index) => index)}
        keyExtractor={String}
        renderItem={({ index }: ListRenderItemInfo<number>) => <QuickEditRow index={index} />}
        ListFooterComponent={
          <TextButton
            label={t('lineItems.add')}
            icon="plus"
            onPress={() => router.navigate('/line-item')}
            className="mt-2"
          />
        }
        initialNumToRender={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
      />
    </SheetModal>
  );
}

function QuickEditRow({ index }: { index: number }): ReactElement {
  const description = useAppSelector((state) => selectDraft(state).lineItems[index]?.description);

  return (
    <View className="gap-0.5 pt-3">
      <AppText variant="label" numberOfLines={1}>
        {description}
      </AppText>
      <FieldRow>
        <QuickEditField index={index} name="quantity" />
        <QuickEditField index={index} name="rate" />
      </FieldRow>
    </View>
  );
}

/** Writes each valid value to the draft at once. While the text is invalid, the draft keeps the last valid value. */
function QuickEditField({ index, name }: { index: number; name: 'quantity' | 'rate' }): ReactElement {
  const { t } = useTranslation();
  const { decimalSep } = useActiveBusiness().business;
  const dispatch = useAppDispatch();
  const draftValue = useAppSelector((state) => selectDraft(state).lineItems[index]?.[name] ?? '');
  const [input, setInput] = useState<{ text: string; errorCode?: string }>({
    text: formatDecimalInput(draftValue, decimalSep),
  });

  function changeText(text: string): void {
    const { data: value, error } = getLineItemSchema(decimalSep).shape[name].safeParse(text);
    setInput({ text, errorCode: error?.issues[0]?.message });
    if (value !== undefined) {
      dispatch(draftActions.updateLineItem({ index, changes: { [name]: value } }));
    }
  }

  return (
    <DecimalField
      label={t(`lineItems.${name}`)}
      value={input.text}
      errorCode={input.errorCode}
      onChangeText={changeText}
      decimalSep={decimalSep}
      returnKeyType="done"
    />
  );
}
