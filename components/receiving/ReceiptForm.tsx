import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatDecimalInput } from '@/domain/decimalInput';
import { calculateOrderProgress, type LineProgress, parseReceiptLines, type QuantityTexts } from '@/domain/receipt';
import { useToday } from '@/hooks/useToday';
import type { OrderRecord } from '@/services/orders/findOrderRecord';

import { ReceiptLineField } from './ReceiptLineField';
import { useReceiptSave } from './useReceiptSave';

export function ReceiptForm({ record: { order, receipts } }: { record: OrderRecord }): ReactElement {
  const { t } = useTranslation();
  const { decimalSep } = useActiveBusiness().business;
  const today = useToday();
  // Fixed at the opening, so that the saved delivery is not counted twice while the screen closes.
  const [earlierProgress] = useState(() => calculateOrderProgress(order.lineItems, receipts));
  const [receivedDate, setReceivedDate] = useState(today);
  const [quantityTexts, setQuantityTexts] = useState<QuantityTexts>({});
  const listRef = useRef<FlashListRef<LineProgress>>(null);

  const { lines, errorCodes } = parseReceiptLines(quantityTexts, decimalSep);
  const invalidIndex = earlierProgress.findIndex(({ lineItem }) => errorCodes[lineItem.id]);
  const hasInput = lines.length > 0 || invalidIndex >= 0;
  const outstandingLines = earlierProgress.filter((line) => !line.isFullyReceived);
  const save = useReceiptSave(order, hasInput);

  function receiveEverything(): void {
    const entries = outstandingLines.map((line) => [
      line.lineItem.id,
      formatDecimalInput(line.outstandingQuantity, decimalSep),
    ]);
    setQuantityTexts({ ...quantityTexts, ...Object.fromEntries(entries) });
  }

  function submitReceipt(): void {
    if (invalidIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: invalidIndex, animated: true });
    } else {
      void save.run({ receivedDate, lines });
    }
  }

  return (
    <StackScreen title={t('receiving.title')} isModal>
      <GroupedList
        ref={listRef}
        items={earlierProgress}
        keyExtractor={({ lineItem }) => lineItem.id}
        renderScrollComponent={KeyboardScrollView}
        ListHeaderComponent={
          <View className="gap-2 pt-4">
            <DateField
              label={t('receiving.deliveryDate')}
              date={receivedDate}
              maxDate={today}
              onChange={setReceivedDate}
            />
            <Section
              title={t('receiving.question')}
              action={
                outstandingLines.length > 0 && (
                  <TextButton label={t('receiving.everything')} onPress={receiveEverything} />
                )
              }
            />
          </View>
        }
        renderRow={(progress) => {
          const { id } = progress.lineItem;
          return (
            <ReceiptLineField
              earlierProgress={progress}
              text={quantityTexts[id] ?? null}
              quantity={lines.find((line) => line.lineItemId === id)?.receivedQuantity}
              errorCode={errorCodes[id]}
              onChange={(text) => setQuantityTexts({ ...quantityTexts, [id]: text })}
            />
          );
        }}
      />
      <ActionBar>
        <Button
          label={t('receiving.submit')}
          isDisabled={!hasInput}
          isLoading={save.isRunning}
          onPress={submitReceipt}
          className="grow"
        />
      </ActionBar>
    </StackScreen>
  );
}
