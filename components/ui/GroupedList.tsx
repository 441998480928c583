import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { SCREEN_MARGIN } from '@/constants/designTokens';

import { ListGroupCell } from './ListGroupCell';

interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'renderScrollComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  paddingBottom?: number;
}

/** A virtualized list that fills a screen and looks like a `ListGroup`. Rows are recycled, so they keep no state. */
export function GroupedList<Item>({
  items,
  renderRow,
  paddingBottom = SCREEN_MARGIN,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupCell>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}
