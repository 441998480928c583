import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftContactRow } from '@/components/order-editor/DraftContactRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { closeScreen } from '@/components/ui/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useListPurchasedItemsQuery } from '@/store/purchasedItemApi';

import { ReorderRow } from './ReorderRow';
import { useLineItemAddition } from './useLineItemAddition';
import { usePurchasedItemFilter } from './usePurchasedItemFilter';
import { useReorderSelection } from './useReorderSelection';

/** What the draft's vendor has supplied before, with a quantity for each item to add. */
export function ReorderList(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const filter = usePurchasedItemFilter();
  const [searchText, setSearchText] = useState('');
  const query = useListPurchasedItemsQuery({ ...filter, searchText }, { skip: !filter.vendorId });
  const selection = useReorderSelection();
  const addLineItems = useLineItemAddition();
  const { disableGuard } = useDiscardGuard(selection.inputs.size > 0);

  function addSelectedItems(): void {
    if (selection.firstInvalidInput) {
      // Searching for the item brings its row and its error into view.
      setSearchText(selection.firstInvalidInput.description);
    } else if (addLineItems(selection.lineItems)) {
      disableGuard();
      closeScreen();
    }
  }

  function renderEmptyState(): ReactElement {
    if (!filter.vendorId) {
      return (
        <EmptyState
          graphic="rotate-ccw"
          title={t('lineItems.several.noVendorTitle')}
          message={t('lineItems.several.noVendorMessage')}
        />
      );
    }
    if (!query.currentData) {
      return <QueryFallback query={query} />;
    }
    return searchText ? (
      <NoResultsState />
    ) : (
      <EmptyState
        graphic="package"
        title={t('lineItems.several.emptyTitle')}
        message={t('lineItems.several.emptyMessage')}
      />
    );
  }

  return (
    <>
      <View className="px-5 py-3">
        {filter.vendorId ? (
          <SearchField placeholder={t('lineItems.several.search')} value={searchText} onChangeText={setSearchText} />
        ) : (
          <Card>
            <DraftContactRow kind="vendor" snapshot={null} />
          </Card>
        )}
      </View>
      <GroupedList
        items={query.data ?? []}
        keyExtractor={(item) => item.itemKey}
        renderRow={(item) => (
          <ReorderRow
            item={item}
            input={selection.inputs.get(item.itemKey)}
            onChange={(input) => selection.setInput(item.itemKey, input)}
          />
        )}
        ListEmptyComponent={renderEmptyState()}
        renderScrollComponent={KeyboardScrollView}
      />
      <ActionBar>
        <Button
          label={t('lineItems.several.submit', {
            count: selection.inputs.size,
            amount: formatAmount(selection.subtotal, filter.currency),
          })}
          isDisabled={selection.inputs.size === 0}
          onPress={addSelectedItems}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
