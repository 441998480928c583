import type { FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatDecimalInput } from '@/domain/decimalInput';
import {
  calculateOrderProgress,
  type LineProgress,
  parseReceiptLines,
  type QuantityTexts,
  sortLinesByProgress,
} from '@/domain/receipt';
import { useSearchResults } from '@/hooks/useSearchResults';
import { useToday } from '@/hooks/useToday';
import type { OrderRecord } from '@/services/orders/findOrderRecord';

import { ReceiptLineField } from './ReceiptLineField';
import { useReceiptSave } from './useReceiptSave';

const MIN_SEARCHABLE_LINE_COUNT = 10;

export function ReceiptForm({ record: { order, receipts } }: { record: OrderRecord }): ReactElement {
  const { t } = useTranslation();
  const { decimalSep } = useActiveBusiness().business;
  const today = useToday();
  // Fixed at the opening, so that the saved delivery is not counted twice while the screen closes.
  const [earlierProgress] = useState(() => sortLinesByProgress(calculateOrderProgress(order.lineItems, receipts)));
  const [receivedDate, setReceivedDate] = useState(today);
  const [quantityTexts, setQuantityTexts] = useState<QuantityTexts>({});
  const [searchText, setSearchText] = useState('');
  const visibleLines = useSearchResults(earlierProgress, getDescription, searchText);
  const listRef = useRef<FlashListRef<LineProgress>>(null);

  const { lines, errorCodes } = parseReceiptLines(quantityTexts, decimalSep);
  const invalidLine = earlierProgress.find(({ lineItem }) => errorCodes[lineItem.id]);
  const hasInput = lines.length > 0 || invalidLine !== undefined;
  const outstandingLines = earlierProgress.filter((line) => !line.isFullyReceived);
  const isSearchable = earlierProgress.length >= MIN_SEARCHABLE_LINE_COUNT;
  const save = useReceiptSave(order, hasInput);

  function receiveEverything(): void {
    const entries = outstandingLines.map((line) => [
      line.lineItem.id,
      formatDecimalInput(line.outstandingQuantity, decimalSep),
    ]);
    setQuantityTexts({ ...quantityTexts, ...Object.fromEntries(entries) });
  }

  function searchLines(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function submitReceipt(): void {
    if (!invalidLine) {
      void save.run({ receivedDate, lines });
    } else if (visibleLines.includes(invalidLine)) {
      void listRef.current?.scrollToIndex({ index: visibleLines.indexOf(invalidLine), animated: true });
    } else {
      // Searching for the line brings its row and its error into view.
      searchLines(getDescription(invalidLine));
    }
  }

  const header = (
    <View className={clsx('gap-2', !isSearchable && 'pt-4')}>
      <DateField label={t('receiving.deliveryDate')} date={receivedDate} maxDate={today} onChange={setReceivedDate} />
      <Section
        title={t('receiving.question')}
        action={
          outstandingLines.length > 0 && <TextButton label={t('receiving.everything')} onPress={receiveEverything} />
        }
      />
    </View>
  );

  return (
    <StackScreen title={t('receiving.title')} isModal>
      {isSearchable && (
        <View className="px-5 pb-3 pt-4">
          <SearchField placeholder={t('receiving.search')} value={searchText} onChangeText={searchLines} />
        </View>
      )}
      <GroupedList
        ref={listRef}
        items={visibleLines}
        keyExtractor={({ lineItem }) => lineItem.id}
        renderScrollComponent={KeyboardScrollView}
        ListHeaderComponent={searchText === '' ? header : null}
        ListEmptyComponent={<NoResultsState />}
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

function getDescription({ lineItem }: LineProgress): string {
  return lineItem.description;
}
