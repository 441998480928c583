import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/designTokens';

import { AppText } from './AppText';
import { ListGroupCell } from './ListGroupCell';

interface SheetListProps<Item> {
  title: string;
  /** Controls that stay above the list, such as a search field. */
  header: ReactNode;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactElement;
}

/** A long list as the content of a full-height `SheetModal`. */
export function SheetList<Item>({
  title,
  header,
  items,
  getKey,
  renderRow,
  emptyState,
}: SheetListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <>
      <View className="gap-3 px-5 pb-3 pt-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {header}
      </View>
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
          <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListGroupCell>
        )}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
      />
    </>
  );
}
