import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/Icon';
import { ListGroupCell } from '@/components/ui/ListGroupCell';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { LineItem } from '@/domain/lineItem';
import { useActionMenu } from '@/hooks/useActionMenu';
import { selectDraft } from '@/store/draftSelectors';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';

import { LineItemSummary } from './LineItemSummary';
import { useLineItemRemoval } from './useLineItemRemoval';

export const DRAG_DELAY_MS = 180;

interface LineItemRowProps {
  lineItem: LineItem;
  index: number;
}

export const LineItemRow = memo(function LineItemRow({ lineItem, index }: LineItemRowProps): ReactElement {
  return (
    <ListGroupCell isFirst={index === 0} isLast={false}>
      <View className="flex-row">
        <DragHandle lineItem={lineItem} index={index} />
        <Pressable
          role="button"
          onPress={() => router.navigate({ pathname: '/line-item', params: { lineItemId: lineItem.id } })}
          className="flex-1 py-3 pr-4 active:opacity-60"
        >
          <LineItemSummary lineItem={lineItem} />
        </Pressable>
      </View>
    </ListGroupCell>
  );
});

/** Holding the handle drags the row. Tapping it opens a menu with the same moves. */
function DragHandle({ lineItem, index }: LineItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const dispatch = useAppDispatch();
  const startDrag = useReorderableDrag();
  const showActionMenu = useActionMenu();
  const requestRemoval = useLineItemRemoval();
  const isLast = useAppSelector((state) => index === selectDraft(state).lineItems.length - 1);

  function showMenu(): void {
    const moveTo = (targetIndex: number): void =>
      void dispatch(draftActions.moveLineItem({ from: index, to: targetIndex }));

    showActionMenu(t('lineItems.position', { lineNumber: index + 1 }), [
      ...(index > 0 ? [{ label: t('lineItems.moveUp'), onSelect: () => moveTo(index - 1) }] : []),
      ...(isLast ? [] : [{ label: t('lineItems.moveDown'), onSelect: () => moveTo(index + 1) }]),
      { label: t('common.remove'), isDestructive: true, onSelect: () => requestRemoval(lineItem) },
    ]);
  }

  function handleLongPress(): void {
    haptics.playSelection();
    startDrag();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('lineItems.arrange', { description: lineItem.description })}
      onPress={showMenu}
      onLongPress={handleLongPress}
      delayLongPress={DRAG_DELAY_MS}
      className="w-11 items-center justify-center active:opacity-50"
    >
      <Icon name="menu" size={18} color="foregroundMuted" />
    </Pressable>
  );
}
