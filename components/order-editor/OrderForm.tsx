import { type ReactElement, use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';

import { DRAG_DELAY_MS, LineItemRow } from '@/components/line-items/LineItemRow';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { SCREEN_MARGIN } from '@/constants/designTokens';
import type { LineItem } from '@/domain/lineItem';
import type { ValidatedField } from '@/domain/orderDraft';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

import { AttachmentsSection } from './AttachmentsSection';
import { BusinessSection } from './BusinessSection';
import { DetailsSection } from './DetailsSection';
import { FieldFocusContext } from './FieldFocusContext';
import { ItemsFooter, ItemsHeader } from './ItemsSection';
import { NotesSection } from './NotesSection';
import { RecipientSection } from './RecipientSection';
import { TotalsSection } from './TotalsSection';
import { VendorSection } from './VendorSection';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN };

/** A longer order shows only its first lines at first, so that the totals and the notes stay within reach. */
const MAX_UNCOLLAPSED_LINE_COUNT = 30;
const COLLAPSED_LINE_COUNT = 10;

/** The line items are the rows of the one scrolling list; the other sections are its header and its footer. */
export function OrderForm(): ReactElement {
  const dispatch = useAppDispatch();
  const lineItems = useDraftField('lineItems');
  const focusRequest = use(FieldFocusContext);
  const listRef = useRef<FlatList<LineItem>>(null);
  const [itemsOffset, setItemsOffset] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && lineItems.length > MAX_UNCOLLAPSED_LINE_COUNT;

  // The pan starts only after the drag handle's long press, so that it does not block scrolling or swipe-back.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  // An invalid text field scrolls into view by taking the focus. These two fields have no input.
  const scrollToField = useEffectEvent((field?: ValidatedField) => {
    if (field === 'vendorId' || field === 'lineItems') {
      listRef.current?.scrollToOffset({ offset: field === 'vendorId' ? 0 : itemsOffset });
    }
  });
  const isMeasured = itemsOffset > 0;
  useEffect(() => scrollToField(focusRequest?.field), [focusRequest, isMeasured]);

  return (
    <ReorderableList
      ref={listRef}
      data={isCollapsed ? lineItems.slice(0, COLLAPSED_LINE_COUNT) : lineItems}
      keyExtractor={getLineItemKey}
      renderItem={renderLineItem}
      onReorder={(event) => dispatch(draftActions.moveLineItem(event))}
      panGesture={panGesture}
      renderScrollComponent={KeyboardScrollView}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={7}
      ListHeaderComponent={
        <View className="gap-2">
          <BusinessSection />
          <VendorSection />
          <RecipientSection />
          <DetailsSection />
          <View onLayout={({ nativeEvent }) => setItemsOffset(nativeEvent.layout.y)}>
            <ItemsHeader />
          </View>
        </View>
      }
      ListFooterComponent={
        <View className="gap-3">
          <ItemsFooter isCollapsed={isCollapsed} onExpand={() => setIsExpanded(true)} />
          <TotalsSection />
          <NotesSection />
          <AttachmentsSection />
        </View>
      }
    />
  );
}

function getLineItemKey(lineItem: LineItem): string {
  return lineItem.id;
}

function renderLineItem({ item, index }: ReorderableListRenderItemInfo<LineItem>): ReactElement {
  return <LineItemRow lineItem={item} index={index} />;
}
