import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SCREEN_MARGIN, TAB_BAR_CLEARANCE } from '@/constants/designTokens';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { OrderFilter, OrderSummary } from '@/domain/orderSummary';
import { useActionMenu } from '@/hooks/useActionMenu';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { useGetBackupStatusQuery } from '@/store/backupApi';

import { OrderCard } from './OrderCard';
import { OrderListSkeleton } from './OrderListSkeleton';
import { StatusSheet } from './StatusSheet';
import { useOrderActions } from './useOrderActions';
import { usePagedOrders } from './usePagedOrders';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: TAB_BAR_CLEARANCE };

interface OrderListProps {
  filter: OrderFilter;
  onResetFilter: () => void;
}

export function OrderList({ filter, onResetFilter }: OrderListProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { orders: loadedOrders, query, loadNextPage } = usePagedOrders(filter);
  const { data: backupStatus, isLoading: isReminderLoading } = useGetBackupStatusQuery();
  // A reminder that appeared after the orders would move them while the user taps one.
  const orders = isReminderLoading ? undefined : loadedOrders;
  const { duplicate, requestDeletion } = useOrderActions();
  const showActionMenu = useActionMenu();
  const today = useToday();
  const statusSheet = useDisclosure();
  const [selectedOrder, setSelectedOrder] = useState<OrderSummary | null>(null);
  const listRef = useRef<FlashListRef<OrderSummary>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  function showOrderMenu(order: OrderSummary): void {
    haptics.playSelection();
    setSelectedOrder(order);
    showActionMenu(`${order.number} · ${order.vendorName}`, [
      { label: t('orders.actions.duplicate'), onSelect: () => duplicate.run(order.id) },
      { label: t('orders.actions.changeStatus'), onSelect: statusSheet.open },
      { label: t('common.delete'), isDestructive: true, onSelect: () => requestDeletion(order) },
    ]);
  }

  const noMatchState = (
    <EmptyState
      graphic="search"
      title={t('orders.noMatch.title')}
      message={t('orders.noMatch.message')}
      action={<Button label={t('orders.noMatch.action')} variant="outline" onPress={onResetFilter} />}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={orders ?? []}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderCard order={item} today={today} onLongPress={() => showOrderMenu(item)} />}
        ListHeaderComponent={orders && !filter.searchText ? <BackupReminder status={backupStatus} /> : null}
        ListEmptyComponent={orders ? noMatchState : <QueryFallback query={query} skeleton={<OrderListSkeleton />} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        // The default would keep a new first order outside the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      {selectedOrder && <StatusSheet order={selectedOrder} isOpen={statusSheet.isOpen} onClose={statusSheet.close} />}
    </>
  );
}
