import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftContactRow } from '@/components/order-editor/DraftContactRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import type { LineItemDetails } from '@/domain/lineItem';
import { useListPurchasedItemsQuery } from '@/store/purchasedItemApi';

import { AddItemsBar } from './AddItemsBar';
import { ReorderRow } from './ReorderRow';
import { usePurchasedItemFilter } from './usePurchasedItemFilter';
import type { useReorderSelection } from './useReorderSelection';

interface ReorderListProps {
  selection: ReturnType<typeof useReorderSelection>;
  onAdd: (lineItems: LineItemDetails[]) => void;
}

/** What the draft's vendor has supplied before, with a quantity for each item to add. */
export function ReorderList({ selection, onAdd }: ReorderListProps): ReactElement {
  const { t } = useTranslation();
  const filter = usePurchasedItemFilter();
  const [searchText, setSearchText] = useState('');
  const query = useListPurchasedItemsQuery({ ...filter, searchText }, { skip: !filter.vendorId });

  function addSelectedItems(): void {
    if (selection.firstInvalidInput) {
      // Searching for the item brings its row and its error into view.
      setSearchText(selection.firstInvalidInput.description);
    } else {
      onAdd(selection.lineItems);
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
      <AddItemsBar itemCount={selection.inputs.size} subtotal={selection.subtotal} onPress={addSelectedItems} />
    </>
  );
}
